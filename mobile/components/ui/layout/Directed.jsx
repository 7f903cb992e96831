import { createContext, memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../stores/languageStore';

const ContentContext = createContext(null);
const Content = () => use(ContentContext);

// In a browser, rendering a view that has `dir` renders every view and text inside it again.
// The content comes through a context, so that only a change of direction renders this one.
const DirectedView = ({ dir }) => (
  <View dir={dir} style={styles.fill}>
    <Content />
  </View>
);
const MemoView = memo(DirectedView);

// Fills its parent, and lays its children out in the language's writing direction.
const Directed = ({ children }) => (
  <ContentContext value={children}>
    <MemoView dir={useLanguage().isRtl ? 'rtl' : 'ltr'} />
  </ContentContext>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Directed;
