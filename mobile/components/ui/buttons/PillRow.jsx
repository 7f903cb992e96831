import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';

// A line of pills: it scrolls sideways on a phone, and wraps at desk width or with `wrap`.
const PillRow = ({ wrap, children }) =>
  useIsWide() || wrap ? (
    <View style={styles.wrapping}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -6 },
  line: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});

export default PillRow;
