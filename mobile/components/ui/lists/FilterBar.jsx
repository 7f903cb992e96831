import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import PillRow from '../buttons/PillRow';
import SearchBox from './SearchBox';

// A list's search box and filter pills: stacked on a phone, on one line at desk width.
const FilterBar = ({ search, children }) =>
  useIsWide() ? (
    <PillRow>
      {search && <SearchBox {...search} style={styles.search} />}
      {children}
    </PillRow>
  ) : (
    <View style={styles.stack}>
      {search && <SearchBox {...search} />}
      {children && <PillRow>{children}</PillRow>}
    </View>
  );

const styles = StyleSheet.create({ stack: { gap: space.md }, search: { flexGrow: 1, flexBasis: 240, maxWidth: 360 } });

export default FilterBar;
