import { Image, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Text from './Text';

// Sanara's mark and name, for a navy ground.
const Brand = ({ size = 40, style }) => {
  const { t } = useLanguage();
  return (
    <View style={[styles.brand, style]}>
      <View aria-hidden style={styles.plate}>
        <Image source={require('../../../assets/mark.png')} style={{ width: size - 12, height: size - 12 }} />
      </View>
      <Text variant={size > 40 ? 'display' : 'title'} tone="onNavy">
        {t('shell.appName')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  plate: { padding: 6, borderRadius: radius.card, backgroundColor: colors.navyRaised },
});

export default Brand;
