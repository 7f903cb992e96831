import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import Text from '../text/Text';
import Touchable from './Touchable';

// Underlined tabs inside a page.
const Tabs = ({ options, value, onChange, style }) => {
  const isWide = useIsWide();
  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {options.map((option) => {
        const isCurrent = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isWide ? styles.wideTab : styles.narrowTab, isCurrent && styles.current]}
          >
            <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'info' : 'quiet'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderBottomColor: colors.line },
  tab: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  narrowTab: { flexGrow: 1, paddingHorizontal: space.sm },
  wideTab: { paddingHorizontal: space.xl },
  current: { borderBottomColor: colors.primary },
});

export default Tabs;
