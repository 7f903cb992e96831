import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Avatar, Card, ChoiceField, FormField, Notice, Row, Text, useLanguage } from '../ui';

const SCORES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value), icon: 'star' }));

// One teacher's score and comment. `clash` is what someone else saved meanwhile, or null if they deleted it.
const EvaluationCard = ({ control, member, clash }) => {
  const { t, format } = useLanguage();
  const field = (name) => ({
    control,
    name: `${member.teacherId}.${name}`,
    label: t(`field.${name}`),
    'aria-label': format.parts(t(`field.${name}`), member.name),
  });
  const value = clash && format.parts(t('teachers.outOfFive', { score: clash.score }), clash.comment);

  return (
    <Card>
      <Row gap={space.md}>
        <Avatar name={member.name} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="strong">
            {member.name}
          </Text>
          <Text variant="note" tone="quiet">
            {t(`teachers.role.${member.role}.${member.gender}`)}
          </Text>
        </View>
      </Row>
      {clash !== undefined && (
        <Notice
          tone="warning"
          title={t('errors.updated_elsewhere')}
          message={clash ? t('courses.form.savedElsewhere', { value }) : t('courses.evaluation.removedElsewhere')}
        />
      )}
      <FormField {...field('score')} as={ChoiceField} options={SCORES} hint={t('courses.evaluation.scale')} />
      <FormField {...field('comment')} optional multiline />
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default EvaluationCard;
