import { useIsLate } from '../../hooks/useIsLate';
import Loaded from './Loaded';
import Screen from './Screen';

// Stands in for a screen whose `query` has no data.
const WaitingScreen = ({ query, ...frame }) =>
  (useIsLate() || query.error) && (
    <Screen {...frame}>
      <Loaded isLate query={query} />
    </Screen>
  );

export default WaitingScreen;
