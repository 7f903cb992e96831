import { useEffect, useState } from 'react';
import Loaded from './Loaded';
import Screen from './Screen';

const UNNOTICED_WAIT = 250;

// Stands in for a screen whose `query` has no data. A quick read is spared a spinner, which would flash and slow it down.
const WaitingScreen = ({ query, ...frame }) => {
  const [isLate, setLate] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setLate(true), UNNOTICED_WAIT);
    return () => clearTimeout(timer);
  }, []);

  if (!isLate && !query.error) return null;
  return (
    <Screen {...frame}>
      <Loaded query={query} />
    </Screen>
  );
};

export default WaitingScreen;
