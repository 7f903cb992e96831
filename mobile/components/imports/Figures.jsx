import { StyleSheet, View } from 'react-native';
import { LEVELS } from '../../../common/rules/reference.js';
import { space, textScale } from '../../config/theme';
import { Badge, Row, Text, useLanguage } from '../ui';

// How many rows are new, known or at fault.
const Figures = ({ kind, createdLabel, flush, answer: { created, existing, failed, enrolled, byLevel = {} } }) => {
  const { t, format } = useLanguage();
  const figures = [
    { count: created, label: createdLabel ?? t('imports.added', { count: created }), tone: 'success' },
    { count: existing, label: t(`imports.${kind}.existing`, { count: existing }), tone: 'text' },
    { count: failed, label: t('imports.toFix'), tone: 'danger' },
  ];
  const details = [
    ...LEVELS.filter((level) => byLevel[level] > 0).map((level) =>
      t(`imports.levelCount.${level}`, { number: format.number(byLevel[level]) }),
    ),
    ...(enrolled > 0 ? [t('imports.enrolled', { number: format.number(enrolled) })] : []),
  ];

  return (
    <View style={[styles.frame, !flush && styles.padded]}>
      <Row style={styles.figures}>
        {figures.map(({ count, label, tone }) => (
          <View key={tone} style={styles.figure}>
            <Text variant="display" tone={count > 0 ? tone : 'quiet'} center>
              {format.number(count)}
            </Text>
            <Text variant="note" tone="quiet" center>
              {label}
            </Text>
          </View>
        ))}
      </Row>
      {details.length > 0 && (
        <Row style={styles.details}>
          {details.map((detail) => (
            <Badge key={detail} label={detail} />
          ))}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', gap: space.md },
  padded: { padding: space.lg },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexBasis: 80 * textScale },
  details: { justifyContent: 'center' },
});

export default Figures;
