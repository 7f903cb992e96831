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

const wordField = (field, student, { t, format, nameOf, pathNames }) => {
  if (field === 'gender') return t(`gender.${student.gender}`);
  if (field === 'birthDate') return format.birth(student);
  if (field === 'villageId') return format.parts(...pathNames(student.villageId).slice(-2).reverse());
  return nameOf(student[field]) || student[field];
};

const wordClash = ({ field, kind, courseTitle, sessionDate }, { t, format }) => {
  if (field === 'status') return [format.parts(courseTitle, format.date(sessionDate)), (status) => t(`mark.${status}`)];
  if (field === 'document')
    return [
      t(`documentKind.${kind}`),
      ({ uploadedAt, sizeBytes }) => format.parts(format.date(uploadedAt), format.fileSize(sizeBytes)),
    ];
  return [format.parts(courseTitle, t(`history.field.${field}`)), format.score];
};

/** A merge's preview as lines of `{ key, label, kept, other, isClash }`: each field, then the marks, scores and documents that clash. */
export const comparedLines = ({ kept, other, clashes }, wording) => [
  ...Object.entries(FIELD_LABELS)
    .filter(([field]) => kept[field] || other[field])
    .map(([field, label]) => ({
      key: field,
      label: wording.t(`field.${label}`),
      kept: wordField(field, kept, wording),
      other: wordField(field, other, wording),
      isClash: clashes.some(({ key }) => key === field),
    })),
  ...clashes
    .filter(({ key }) => !(key in FIELD_LABELS))
    .map((clash) => {
      const [label, word] = wordClash(clash, wording);
      return { key: clash.key, label, kept: word(clash.kept), other: word(clash.other), isClash: true };
    }),
];
