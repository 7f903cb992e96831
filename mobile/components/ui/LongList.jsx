import { useDeferredValue, useEffect, useRef } from 'react';
import ListScroller from './ListScroller';
import Loaded from './Loaded';
import NextPage from './NextPage';

const idOf = ({ id }) => id;
const placeOf = (_item, index) => String(index);

// A list that draws its rows as they come near, with FlatList's `data`, `renderItem` and `keyExtractor`.
// Given the `query` that reads them, it shows the wait or the error.
// When `resultKey` changes, as it does with a search, the rows stay and take the new data, a `screenful` of them first.
const LongList = ({ data, query, resultKey, screenful, empty, footer, keyExtractor = idOf, ...props }) => {
  const scroller = useRef(null);
  const isNew = useDeferredValue(resultKey) !== resultKey;
  const former = useDeferredValue(resultKey ? data : null) ?? [];

  useEffect(() => {
    if (isNew) scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [isNew]);

  return (
    <ListScroller
      {...props}
      ref={scroller}
      data={isNew ? [...data.slice(0, screenful), ...former.slice(screenful, data.length)] : data}
      keyExtractor={resultKey ? placeOf : keyExtractor}
      screenful={screenful}
      empty={query ? <Loaded query={query}>{() => empty}</Loaded> : empty}
      footer={query ? <NextPage query={query} /> : footer}
    />
  );
};

export default LongList;
