import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { studentSchema } from '../../../common/rules/students.js';
import { useToday } from '../../hooks/useToday';
import { birthToTyped, typedToBirth } from './typedBirth';

const checkStudent = yupResolver(studentSchema);

/** A student, or any part of one, as the form holds it. */
export const toFormValues = (student = {}) => ({
  fullName: student.fullName ?? '',
  gender: student.gender ?? null,
  birthDate: birthToTyped(student),
  nationalId: student.nationalId ?? '',
  phone: student.phone ?? '',
  villageId: student.villageId ?? null,
  cooperativeId: student.cooperativeId ?? null,
  specialtyId: student.specialtyId ?? null,
  extraSpecialtyId: student.extraSpecialtyId ?? null,
});

/** What is typed so far, in the shape that `studentSchema` takes. */
export const fromFormValues = (values) => ({
  ...values,
  birthDate: typedToBirth(values.birthDate) ?? values.birthDate,
});

/** The form behind StudentFields, opened on a stored student or on a few starting values. It submits clean values. */
export const useStudentForm = (student) =>
  useForm({
    defaultValues: toFormValues(student),
    context: { today: useToday(), storedBirthDate: student?.updatedAt && student.birthDate },
    resolver: (values, context, options) => checkStudent(fromFormValues(values), context, options),
  });
