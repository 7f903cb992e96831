import { createContext, use } from 'react';
import { FlatList } from 'react-native';

const Surroundings = createContext(null);

const Header = () => use(Surroundings).header;
const Empty = () => use(Surroundings).empty;
const Footer = () => use(Surroundings).footer;

// Scrolls a LongList. Its `header`, `empty` and `footer` change without touching the rows.
const ListScroller = ({ screenful, rowsNeeded: _forBrowsers, header, empty, footer, ...props }) => (
  <Surroundings value={{ header, empty, footer }}>
    <FlatList
      onEndReachedThreshold={1}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      // Android takes the focus from an input whose row it clips.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={Header}
      ListEmptyComponent={Empty}
      ListFooterComponent={Footer}
      {...props}
    />
  </Surroundings>
);

export default ListScroller;
