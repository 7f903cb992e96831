import { View } from 'react-native';
import { LANGUAGES } from '../../../common/locales/index.js';
import { Card, OptionRow, Screen, setLanguage, useLanguage } from '../../components/ui';

// The choice applies at once, and belongs to the device.
const Language = () => {
  const { t, language } = useLanguage();
  return (
    <Screen title={t('field.language')} back="/settings" width="form">
      <Card>
        <View role="radiogroup" aria-label={t('field.language')}>
          {LANGUAGES.map((code) => (
            <OptionRow
              key={code}
              label={t(`languageName.${code}`)}
              checked={code === language}
              onPress={() => setLanguage(code)}
            />
          ))}
        </View>
      </Card>
    </Screen>
  );
};

export default Language;
