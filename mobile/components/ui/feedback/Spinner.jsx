import { ActivityIndicator } from 'react-native';
import { colors } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';

// Work under way.
const Spinner = ({ size = 'small', tone = 'primary', ...props }) => {
  const { t } = useLanguage();
  return <ActivityIndicator aria-label={t('shell.loading')} size={size} color={colors[tone]} {...props} />;
};

export default Spinner;
