import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import ListScroller from './ListScroller';
import Loaded from '../feedback/Loaded';
import Spinner from '../feedback/Spinner';

const idOf = ({ id }) => id;
const placeOf = (_item, index) => String(index);

// Ends a paged list while its next page is being read, or offers to try again when that failed.
const NextPage = ({ query }) => {
  if (query.isFetchingNextPage) return <Spinner aria-hidden style={styles.spinner} />;
  return query.isFetchNextPageError && <Loaded query={{ error: query.error, refetch: query.fetchNextPage }} />;
};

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

const styles = StyleSheet.create({ spinner: { padding: space.lg } });

export default LongList;
