import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { Icon, Text, Touchable, useIsWide, useLanguage } from '../ui';
import { useSections } from './sections';

// The sections on a phone. The library's own bar has a fixed height, which clips Arabic and large text.
const TabBar = ({ state, navigation, insets }) => {
  const { t, isRtl } = useLanguage();
  const sections = useSections();
  if (useIsWide()) return null;

  return (
    <View role="tablist" aria-label={t('shell.sections')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {sections.map(({ route, label, shortLabel = label, icon }) => {
        const isCurrent = state.routes[state.index].name === route;
        const tone = isCurrent ? 'primary' : 'quiet';
        return (
          // Merging keeps the filters that the section was left with.
          <Touchable
            key={route}
            role="tab"
            aria-label={t(label)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route, undefined, { merge: true })}
            style={styles.tab}
          >
            <View style={[styles.marker, isCurrent && styles.currentMarker]} />
            <Icon name={icon} size={24} tone={tone} />
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={!isRtl && styles.latinLabel}
            >
              {t(shortLabel)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  tab: { flex: 1, alignItems: 'center', paddingBottom: 6, gap: 2 },
  marker: { width: 28, height: 3, marginBottom: space.xs, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  // Five French words have to fit in 320 px.
  latinLabel: { fontSize: 11 },
  currentMarker: { backgroundColor: colors.primary },
});

export default TabBar;
