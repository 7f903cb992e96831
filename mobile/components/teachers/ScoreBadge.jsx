import { View } from 'react-native';
import { Badge, useLanguage } from '../ui';

// An evaluation's score, or an average of them, already written as text.
const ScoreBadge = ({ score }) => {
  const { t } = useLanguage();
  return (
    <View accessible role="img" aria-label={t('teachers.outOfFive', { score })}>
      <Badge tone="info" icon="star" label={score} />
    </View>
  );
};

export default ScoreBadge;
