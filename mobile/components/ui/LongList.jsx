import { createContext, use, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, Platform } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';

// A browser lays out and paints every kept row again when one changes.
const SCREENS_KEPT = Platform.OS === 'web' ? 3 : 5;

const Surroundings = createContext(null);

const Header = () => use(Surroundings).header;
const Empty = () => use(Surroundings).empty;
const Footer = () => use(Surroundings).footer;

const placeOf = (_item, index) => String(index);

// In a browser, a fast scroll can leave the window stuck short of the end. So there a paged list keeps its drawn rows.
const PAGED = { keyExtractor: placeOf, disableVirtualization: Platform.OS === 'web' };

// FlatList looks for its end only while scrolling, so it misses a jump that lands there before the last row is drawn.
const EndWatch = () => {
  const reportEnd = useStableCallback(use(Surroundings).onEndReached);
  useEffect(() => {
    reportEnd();
  }, [reportEnd]);
  return null;
};

// A FlatList that renders little again. Its `header`, `empty` and `footer` change without touching the rows.
// When `resultKey` changes, as it does with a search, the rows stay and take the new data, a `screenful` of them first.
const LongList = ({ data, resultKey, screenful, header, empty, footer, renderItem, onEndReached, ...props }) => {
  const list = useRef(null);
  const isNew = useDeferredValue(resultKey) !== resultKey;
  const former = useDeferredValue(resultKey ? data : null) ?? [];

  useEffect(() => {
    if (isNew) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isNew]);

  const watchedIndex = onEndReached ? data.length - 1 : null;
  const renderRow = useCallback(
    (row) => (
      <>
        {renderItem(row)}
        {row.index === watchedIndex && <EndWatch />}
      </>
    ),
    [renderItem, watchedIndex],
  );

  return (
    <Surroundings value={{ header, empty, footer, onEndReached }}>
      <FlatList
        ref={list}
        data={isNew ? [...data.slice(0, screenful), ...former.slice(screenful, data.length)] : data}
        renderItem={renderRow}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        initialNumToRender={screenful}
        windowSize={SCREENS_KEPT}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={Header}
        ListEmptyComponent={Empty}
        ListFooterComponent={Footer}
        {...props}
        {...(resultKey && PAGED)}
      />
    </Surroundings>
  );
};

export default LongList;
