import { createContext, use, useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, Platform } from 'react-native';

// A browser lays out and paints every kept row again when one changes.
const SCREENS_KEPT = Platform.OS === 'web' ? 3 : 5;

const Surroundings = createContext(null);

const Header = () => use(Surroundings).header;
const Empty = () => use(Surroundings).empty;
const Footer = () => use(Surroundings).footer;

const placeOf = (_item, index) => String(index);

// A FlatList that renders little again. Its `header`, `empty` and `footer` change without touching the rows.
// When `resultKey` changes, as it does with a search, the rows stay and take the new data, a `screenful` of them first.
const LongList = ({ data, resultKey, screenful, header, empty, footer, ...props }) => {
  const list = useRef(null);
  const isNew = useDeferredValue(resultKey) !== resultKey;
  const former = useDeferredValue(resultKey ? data : null) ?? [];

  useEffect(() => {
    if (isNew) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isNew]);

  return (
    <Surroundings value={{ header, empty, footer }}>
      <FlatList
        ref={list}
        data={isNew ? [...data.slice(0, screenful), ...former.slice(screenful, data.length)] : data}
        initialNumToRender={screenful}
        windowSize={SCREENS_KEPT}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={Header}
        ListEmptyComponent={Empty}
        ListFooterComponent={Footer}
        {...props}
        {...(resultKey && { keyExtractor: placeOf })}
      />
    </Surroundings>
  );
};

export default LongList;
