const FIELD_LABELS = {
  fullName: 'fullName',
  gender: 'gender',
  birthDate: 'birthDate',
  nationalId: 'nationalId',
  phone: 'phone',
  villageId: 'village',
  cooperativeId: 'cooperative',
  specialtyId: 'mainSpecialty',
  extraSpecialtyId: 'extraSpecialty',
};

const wordField = (field, student, { t, format, find, nameOf }) => {
  const value = student?.[field];
  if (!value) return null;
  if (field === 'gender') return t(`gender.${value}`);
  if (field === 'birthDate') return format.birth(student);
  const item = find(value);
  // Two villages, or two cooperatives, can share a name.
  return item ? format.parts(nameOf(value), nameOf(item.parentId ?? item.villageId)) : value;
};

/** Each field of a student as `{ key, label }`, with its value in words under each name in `students`. */
export const compareStudents = (students, wording) =>
  Object.entries(FIELD_LABELS).map(([key, label]) => ({
    key,
    label: wording.t(`field.${label}`),
    ...Object.fromEntries(Object.entries(students).map(([side, student]) => [side, wordField(key, student, wording)])),
  }));
