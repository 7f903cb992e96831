import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space } from '../../config/theme';
import { Brand, Text, useLanguage } from '../ui';

const SWELLS = [
  'M0 30 Q60 0 140 26 T290 24 T400 14 V100 H0Z',
  'M0 48 Q70 76 160 52 T310 50 T400 56 V100 H0Z',
  'M0 82 Q80 58 170 78 T320 80 T400 72 V100 H0Z',
];

// Sanara's name over water. `tall` fills the side of a desk screen.
const BrandPanel = ({ tall }) => {
  const { t } = useLanguage();
  return (
    <View style={[styles.panel, tall && styles.tall]}>
      <View style={[styles.words, tall && styles.tallWords]}>
        <Brand size={tall ? 64 : 48} />
        <Text variant={tall ? 'display' : 'note'} tone="onNavyQuiet">
          {t('signIn.tagline')}
        </Text>
      </View>
      <Svg aria-hidden width="100%" height={tall ? 180 : 36} viewBox="0 0 400 100" preserveAspectRatio="none">
        {SWELLS.map((outline) => (
          <Path key={outline} d={outline} fill={colors.aqua} fillOpacity={0.13} />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.navy },
  tall: { width: '42%', maxWidth: 640 },
  words: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.xs },
  tallWords: { flex: 1, justifyContent: 'center', gap: space.xl, paddingHorizontal: 64, paddingTop: 120 },
});

export default BrandPanel;
