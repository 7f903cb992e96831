import { useState } from 'react';
import { describeError } from '../../stores/languageStore';
import EmptyState from './EmptyState';
import Screen from './Screen';
import WaitingScreen from './WaitingScreen';

// Draws `children(data)` once each of the named `queries` has data, or says in a `frame` why not: the record is gone,
// or there is a `refusal` code. A form `staysOpen` whatever comes later, so that a pull never takes away what was typed.
const ScreenLoader = ({ frame, queries, refusal, staysOpen, children }) => {
  const [isKeptOpen, setKeptOpen] = useState(false);
  const awaited = Object.values(queries).find((query) => query.data === undefined);
  const isGone = Object.values(queries).some((query) => query.error?.code === 'not_found');

  if ((isGone || refusal) && !isKeptOpen) {
    const [code, icon] = isGone ? ['not_found', 'search-outline'] : [refusal, 'lock-closed-outline'];
    return (
      <Screen {...frame}>
        <EmptyState icon={icon} title={describeError({ code })} />
      </Screen>
    );
  }

  if (awaited) return <WaitingScreen {...frame} query={awaited} />;
  if (staysOpen && !isKeptOpen) setKeptOpen(true);
  return children(Object.fromEntries(Object.entries(queries).map(([name, query]) => [name, query.data])));
};

export default ScreenLoader;
