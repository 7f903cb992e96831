import { yupResolver } from '@hookform/resolvers/yup';
import { plainStudentFields } from '../../../common/records/students.js';
import { studentSchema } from '../../../common/rules/students.js';
import { latinDigits } from '../../../common/rules/text.js';
import { useToday } from '../../hooks/useToday';
import { save } from '../../stores/register';
import { recordSaver } from '../forms/recordSaver';
import { useEditor } from '../forms/useEditor';
import { birthToTyped, typedToBirth } from './typedBirth';

const checkStudent = yupResolver(studentSchema);

/** A student, or any part of one, as the form holds it. */
const toInputs = (student) => ({
  fullName: student.fullName ?? '',
  gender: student.gender ?? null,
  birthDate: birthToTyped(student),
  ...Object.fromEntries(plainStudentFields.map((field) => [field, String(student[field] ?? '')])),
  villageId: student.villageId ?? null,
  cooperativeId: student.cooperativeId ?? null,
  specialtyId: student.specialtyId ?? null,
  extraSpecialtyId: student.extraSpecialtyId ?? null,
  answers: student.answers ?? {},
});

/** What is typed so far, in the shape that `studentSchema` takes. */
export const fromFormValues = (values, today) => ({
  ...values,
  birthDate: typedToBirth(values.birthDate, today) ?? values.birthDate,
});

/** The `useEditor` behind StudentFields. */
export const useStudentEditor = ({ record, ...options }) =>
  useEditor({
    ...options,
    table: 'students',
    record,
    toInputs,
    context: { today: useToday(), storedBirthDate: record?.updatedAt && record.birthDate },
    resolver: (values, context, more) => checkStudent(fromFormValues(values, context.today), context, more),
  });

export const saveStudent = recordSaver('/students/:id', {
  create: (student) => save('createStudent', student),
  update: (changes, seen) => save('updateStudent', { ...changes, seen }),
});

/** The field of the form that a search which found nobody was for. */
export const fieldSearchedBy = (search) => (/\d/.test(latinDigits(search)) ? 'nationalId' : 'fullName');

/** What stays in the form from one person of a queue to the next. */
export const keptForNext = ({ villageId, cooperativeId, specialtyId }) => ({ villageId, cooperativeId, specialtyId });
