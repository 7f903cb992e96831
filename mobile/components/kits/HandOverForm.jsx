import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { distinctName } from '../../../common/rules/namesakes.js';
import { nthTimeAfter } from '../../../common/rules/outcomes.js';
import { space } from '../../config/theme';
import { useDraft } from '../../hooks/useDraft';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { saveAll } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorForm from '../forms/EditorForm';
import { useSave } from '../forms/useSave';
import { Button, Card, LongList, OptionRow, Pill, PillRow, Screen, Text, useLanguage, useLeaveGuard } from '../ui';
import { confirmRepeat } from './confirmRepeat';
import HandoverFields, { useHandoverEditor } from './HandoverFields';

const GROUPS = {
  completed: ({ completed, died }) => completed && !died,
  everyone: ({ died }) => !died,
  nobody: () => false,
};

const keyOf = ({ studentId }) => studentId;

// One item, for those ticked on a course's roll. All who completed it are ticked to begin with.
const HandOverForm = ({ frame, course, roll: { items: roll }, lists }) => {
  const wording = useLanguage();
  const { t, format } = wording;
  const { nameOf } = useReference();
  const start = { itemId: lists.items.length === 1 ? lists.items[0].id : null, quantity: 1, handedOn: useToday() };
  const editor = useHandoverEditor({ draft: `handOver:${course.id}`, start });
  const itemId = useWatch({ control: editor.form.control, name: 'itemId' });
  const [ticks, setTicks] = useState(null);
  useDraft(`handOverTo:${course.id}`, { value: ticks, isDirty: Boolean(ticks), onRestore: setTicks });
  const leave = useLeaveGuard(editor.isDirty || Boolean(ticks));

  const isTicked = (student) => ticks?.[student.studentId] ?? GROUPS.completed(student);
  const tick = (test) => setTicks(Object.fromEntries(roll.map((student) => [student.studentId, test(student)])));
  const earlierOf = ({ handovers }) => handovers.filter((handover) => handover.itemId === itemId);
  const ticked = roll.filter(isTicked);

  const [submit, isSaving] = useSave(editor, async ({ values }) => {
    const served = ticked.filter((student) => earlierOf(student).length > 0);
    const names = served.map((student) => distinctName(student, format));
    if (!(await confirmRepeat(nameOf(itemId), names, wording))) return;
    const writes = ticked.map((student) => [
      'createHandover',
      { ...values, courseId: course.id, studentId: student.studentId, nthTime: nthTimeAfter(earlierOf(student)) },
    ]);
    await announceSaved(saveAll(writes));
    leave(() => router.dismissTo(frame.back));
  });

  const renderItem = ({ item: student }) => {
    const last = earlierOf(student).at(-1);
    return (
      <OptionRow
        multiple
        label={distinctName(student, format)}
        note={format.parts(
          student.died && t('visitOutcome.died'),
          !last && student.completed && t(`kits.completed.${student.gender}`),
          last && t('kits.hadOn', { date: format.date(last.handedOn) }),
        )}
        checked={isTicked(student)}
        onPress={() => setTicks({ ...ticks, [student.studentId]: !isTicked(student) })}
      />
    );
  };

  const shownGroup = Object.keys(GROUPS).findLast((name) => roll.every((one) => GROUPS[name](one) === isTicked(one)));
  const header = (
    <View style={styles.header}>
      <Card>
        <EditorForm editor={editor}>
          <HandoverFields form={editor.form} />
        </EditorForm>
      </Card>
      <Text role="heading" aria-level={2} variant="strong">
        {t('kits.toWhom')}
      </Text>
      <PillRow wrap>
        {Object.entries(GROUPS).map(([name, test]) => (
          <Pill key={name} label={t(`kits.group.${name}`)} active={name === shownGroup} onPress={() => tick(test)} />
        ))}
      </PillRow>
    </View>
  );
  const label = t('kits.handTo', { number: ticked.length });
  const footer = <Button label={label} disabled={ticked.length === 0} loading={isSaving} onPress={submit} />;

  return (
    <Screen {...frame} subtitle={course.title} scroll={false} footer={footer}>
      <LongList
        data={roll}
        keyExtractor={keyOf}
        renderItem={renderItem}
        screenful={12}
        header={header}
        empty={<Text tone="quiet">{t('errors.nobody_enrolled')}</Text>}
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.xs },
  // Runs past the column's edges, so that the card's shadow isn't cut.
  list: { marginHorizontal: -space.lg },
  rows: { padding: space.lg },
});

export default HandOverForm;
