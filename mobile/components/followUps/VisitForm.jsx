import { useFormState, useWatch } from 'react-hook-form';
import { flatten } from '../../../common/records/answers.js';
import { visitFormSchema } from '../../../common/rules/outcomes.js';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { pick } from '../forms/inputs';
import { useEditor } from '../forms/useEditor';
import { DateField, FormField, useLanguage } from '../ui';
import VisitFields from './VisitFields';

const toInputs = (visit) => pick({ ...visitFormSchema.getDefault(), ...visit }, Object.keys(visitFormSchema.fields));

export const useVisitEditor = (options) =>
  useEditor({ table: 'followUps', schema: visitFormSchema, toInputs, ...options });

// One visit's date and findings, in a `useVisitEditor`.
const VisitForm = ({ form: { control, setValue } }) => {
  const { t } = useLanguage();
  const visit = useWatch({ control });
  const { errors, isSubmitted } = useFormState({ control });
  const { data: student } = useRead('/students/:id', { id: visit.studentId });
  const course = student?.enrollments.find(({ courseId }) => courseId === visit.courseId);

  const change = (changes) => {
    for (const [name, value] of Object.entries(changes))
      setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  };

  return (
    <>
      <FormField control={control} as={DateField} name="visitDate" label={t('field.visitDate')} max={useToday()} />
      <VisitFields
        label={t('field.outcome')}
        visit={visit}
        taught={[...new Set([...(course?.subjectIds ?? []), ...visit.subjectIds])]}
        gender={student?.gender ?? 'male'}
        faults={Object.fromEntries(Object.entries(flatten(errors)).map(([name, error]) => [name, error.message]))}
        onChange={change}
      />
    </>
  );
};

export default VisitForm;
