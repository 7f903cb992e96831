import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { courseSchema, rerunOf } from '../../../common/rules/courses.js';
import { daysAfter, daysOf, isCalendarDate } from '../../../common/rules/dates.js';
import { read } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorSheet from '../forms/EditorSheet';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import VillageField from '../places/VillageField';
import { ActionRow, DateField, FormField, Text, useLanguage } from '../ui';
import { saveCourse } from './useCourseEditor';

const BLANK = { villageId: null, startDate: null, endDate: null };
const schema = courseSchema.pick(Object.keys(BLANK));

const RunAgainSheet = ({ course, onClose }) => {
  const { t } = useLanguage();
  const editor = useEditor({ draft: `runAgain:${course.id}`, table: 'courses', schema, toInputs: () => BLANK });
  const { control, setValue } = editor.form;
  const startDate = useWatch({ control, name: 'startDate' });
  const [isEndChosen, setEndChosen] = useState(false);

  const keepLength = (date) => {
    if (isCalendarDate(date) && !isEndChosen)
      setValue('endDate', daysAfter(date, daysOf(course) - 1), { shouldValidate: true });
  };

  const [submit, isSaving] = useSave(editor, async ({ id, values }) => {
    const staff = await Promise.all(course.staff.map(({ teacherId }) => read('/teachers/:id', { id: teacherId })));
    const isSaved = await announceSaved(saveCourse({ id, values: rerunOf(course, values, staff) }));
    onClose();
    router.push(isSaved ? `/courses/${id}` : '/review');
  });

  const date = (name) => ({ control, name, label: t(`field.${name}`), as: DateField });
  return (
    <EditorSheet editor={editor} title={t('runAgain.title')} isSaving={isSaving} onSubmit={submit} onClose={onClose}>
      <Text tone="quiet">{t('runAgain.hint')}</Text>
      <FormField control={control} name="villageId" as={VillageField} ownOnly />
      <FormField {...date('startDate')} onChange={keepLength} />
      <FormField {...date('endDate')} min={startDate} openAt={startDate} onChange={() => setEndChosen(true)} />
    </EditorSheet>
  );
};

// Makes a new course like this one, from a village and dates.
const RunAgainRow = ({ course }) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionRow icon="repeat-outline" title={t('runAgain.title')} onPress={() => setOpen(true)} />
      {isOpen && <RunAgainSheet course={course} onClose={() => setOpen(false)} />}
    </>
  );
};

export default RunAgainRow;
