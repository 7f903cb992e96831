import { StyleSheet, View } from 'react-native';
import { TARGETS } from '../../../common/rules/projects.js';
import { space } from '../../config/theme';
import { ProgressBar, Text, useLanguage } from '../ui';

// How far an `item` of a progress table is towards the target of a `span`: by default its year's, or else its final one.
const IndicatorBars = ({ item, span = item.yearTarget ? 'yearToDate' : 'sinceStart' }) => {
  const { t, format } = useLanguage();
  const [target, percent] = [item[TARGETS[span].target], item[TARGETS[span].percent]];
  return (
    <View style={styles.bar}>
      {percent !== null && <ProgressBar value={percent / 100} tone={percent >= 100 ? 'success' : 'primary'} />}
      <Text variant="note" tone="quiet">
        {!target
          ? t('projects.noTarget')
          : t('projects.ofTarget', { percent: format.percent(percent), target: format.number(target) })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ bar: { gap: space.xs } });

export default IndicatorBars;
