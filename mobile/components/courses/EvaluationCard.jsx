import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { evaluationSchema } from '../../../common/rules/teachers.js';
import { space } from '../../config/theme';
import { save } from '../../stores/register';
import EditorNotices from '../forms/EditorNotices';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { Avatar, Card, ChoiceField, FormField, Row, Text, useLanguage } from '../ui';

const SCORES = [1, 2, 3, 4, 5].map((score) => ({ value: String(score), label: String(score), icon: 'star' }));
const NOT_EVALUATED = { updatedAt: null };

const schema = evaluationSchema.pick(['score', 'comment']);

// One teacher's score and comment. Its `ref` is the function that saves it, which gives `{ held }` unless it is refused.
const EvaluationCard = ({ ref, courseId, member, onDirty }) => {
  const { t, format } = useLanguage();
  const { teacherId } = member;
  const editor = useEditor({
    draft: `evaluation:${courseId}:${teacherId}`,
    table: 'evaluations',
    record: member.evaluation ?? NOT_EVALUATED,
    schema,
  });

  const [submit] = useSave(editor, async ({ values, seen, updatedAt, goOnFrom }) => {
    let held;
    try {
      await save('saveEvaluation', { ...values, courseId, teacherId, updatedAt, seen: updatedAt && seen });
    } catch (error) {
      if (!error.held) {
        if (error.code === 'updated_elsewhere' && !error.current) editor.catchUp(NOT_EVALUATED);
        throw error;
      }
      held = error;
    }
    goOnFrom({ ...values, updatedAt });
    return { held };
  });

  useImperativeHandle(ref, () => submit);
  useEffect(() => onDirty(teacherId, editor.isDirty), [onDirty, teacherId, editor.isDirty]);

  const field = (name) => ({
    control: editor.form.control,
    name,
    label: t(`field.${name}`),
    'aria-label': format.parts(t(`field.${name}`), member.name),
  });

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
      <EditorNotices editor={editor} />
      <FormField {...field('score')} as={ChoiceField} options={SCORES} hint={t('courses.evaluation.scale')} />
      <FormField {...field('comment')} optional multiline />
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default EvaluationCard;
