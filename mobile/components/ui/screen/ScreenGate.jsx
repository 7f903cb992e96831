import { useState } from 'react';
import { useIsLate } from '../../../hooks/useIsLate';
import { describeError } from '../../../stores/languageStore';
import EmptyState from '../feedback/EmptyState';
import Loaded from '../feedback/Loaded';
import Screen from './Screen';

const Waiting = ({ query, ...frame }) =>
  (useIsLate() || query.error) && (
    <Screen {...frame}>
      <Loaded isLate query={query} />
    </Screen>
  );

// Draws `children(data)` once each of the named `queries` has data, or says in a `frame` why not: the record is gone,
// or there is a `refusal` code. A form `staysOpen` whatever comes later, so that a pull never takes away what was typed.
const ScreenGate = ({ frame, queries, refusal, staysOpen, children }) => {
  const [isKeptOpen, setKeptOpen] = useState(false);
  // A query tells of its data only once that has been looked at, so each is.
  const [awaited] = Object.values(queries).filter((query) => query.data === undefined);
  const isGone = Object.values(queries).some((query) => query.error?.code === 'not_found');

  if ((isGone || refusal) && !isKeptOpen) {
    const [code, icon] = isGone ? ['not_found', 'search-outline'] : [refusal, 'lock-closed-outline'];
    return (
      <Screen {...frame}>
        <EmptyState icon={icon} title={describeError({ code })} />
      </Screen>
    );
  }

  if (awaited) return <Waiting {...frame} query={awaited} />;
  if (staysOpen && !isKeptOpen) setKeptOpen(true);
  return children(Object.fromEntries(Object.entries(queries).map(([name, query]) => [name, query.data])));
};

export default ScreenGate;
