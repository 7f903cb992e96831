import { StyleSheet, View } from 'react-native';
import { LEVELS } from '../../../common/rules/reference.js';
import { space, textScale } from '../../config/theme';
import { Badge, Row, Text, useLanguage } from '../ui';

// How many rows are new, known, at fault or left out.
const Figures = ({ kind, createdLabel, flush, answer }) => {
  const { t, format } = useLanguage();
  const { created, existing, failed, leftOut = [], courseTitle, byLevel = {} } = answer;
  const figures = [
    { count: created, label: createdLabel ?? t('imports.added', { count: created }), tone: 'success' },
    { count: existing, label: t(`imports.${kind}.existing`, { count: existing }), tone: 'text' },
    { count: failed, label: t('imports.toFix'), tone: 'danger' },
    ...(leftOut.length > 0 ? [{ count: leftOut.length, label: t('imports.leftOut'), tone: 'warning' }] : []),
  ];
  const details = [
    ...LEVELS.filter((level) => byLevel[level] > 0).map((level) =>
      t(`imports.levelCount.${level}`, { number: format.number(byLevel[level]) }),
    ),
    ...['newCourses', 'newStudents', 'updated', 'newItems', 'enrolled']
      .filter((name) => answer[name] > 0)
      .map((name) => t(`imports.${name}`, { number: format.number(answer[name]) })),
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
      {(details.length > 0 || Boolean(courseTitle)) && (
        <Row style={styles.details}>
          {details.map((detail) => (
            <Badge key={detail} label={detail} />
          ))}
          {Boolean(courseTitle) && <Badge tone="info" icon="book-outline" label={courseTitle} />}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', gap: space.md },
  padded: { padding: space.lg },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexBasis: 64 * textScale },
  details: { justifyContent: 'center' },
});

export default Figures;
