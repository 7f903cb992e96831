import { flatten, holderOf, questionIdOf } from '../../../common/records/answers.js';
import { answerInWords } from '../../../common/rules/questions.js';
import { useReference } from '../../hooks/useReference';
import { useLanguage } from '../../stores/languageStore';

const ENUM_WORDS = {
  'students.gender': 'gender',
  'teachers.gender': 'gender',
  'teachers.role': 'teacherRole',
  'courseStaff.role': 'teacherRole',
  'users.role': 'role',
  'courses.kind': 'courseKind',
  'documents.kind': 'documentKind',
  'attachments.kind': 'attachmentKind',
  'attendance.status': 'mark',
  'followUps.outcome': 'visitOutcome',
  'regions.level': 'level',
};
const FLAGS = [
  'active',
  'birthYearOnly',
  'mustChangePassword',
  'proposed',
  'sensitive',
  'retired',
  'applying',
  'followUpEnabled',
];
const RENAMED = { specialtyIds: 'specialties', subjectIds: 'subjects', assistantIds: 'assistants', parentId: 'place' };
const LABEL_GROUPS = ['history.field', 'field', 'reference', 'mailSettings'];

/** A field's label. One with none is bookkeeping, and is not shown. */
export const labelOf = (field, t) =>
  [...LABEL_GROUPS.map((group) => `${group}.${field}`), `field.${RENAMED[field] ?? field.replace(/Id$/, '')}`]
    .map((key) => t(key, { defaultValue: '' }))
    .find(Boolean);

// History holds a list as it is stored.
const listIn = (value) => (typeof value === 'string' ? JSON.parse(value) : value);

/** A value of any record in words. `nameOf` names the record that an id points at. */
export const wordValue = (table, field, value, { t, format, nameOf }) => {
  if (value == null) return '';
  if (ENUM_WORDS[`${table}.${field}`]) return t(`${ENUM_WORDS[`${table}.${field}`]}.${value}`);
  if (FLAGS.includes(field)) return t(value ? 'shell.yes' : 'shell.no');
  if (field === 'qualifications') return format.parts(...listIn(value));
  if (field === 'sizeBytes') return format.fileSize(value);
  if (field.endsWith('Ids')) return format.parts(...listIn(value).map(nameOf));
  if (field.endsWith('Id') && field !== 'nationalId') return nameOf(value);
  if (/(Date|On)$/.test(field)) return format.date(value);
  return field.endsWith('At') ? format.dateTime(value) : String(value);
};

/** Gives `labelOf(field)` and `wordsFor(field, record)`, to set two copies of a record of `table` side by side. */
export const useFieldWords = (table) => {
  const { t, format, language } = useLanguage();
  const reference = useReference();

  const wordsFor = (field, record) => {
    const nameOf = (id) => {
      const item = reference.find(id);
      if (!item) return record.staff?.find(({ teacherId }) => teacherId === id)?.name ?? t('places.removed');
      // Two villages, or two cooperatives, can share a name.
      return format.parts(reference.nameOf(id), reference.nameOf(item.parentId ?? item.villageId));
    };
    if (field === 'birthDate') return format.birth(record);
    if (questionIdOf(field))
      return answerInWords(reference.find(questionIdOf(field)), flatten(record)[field], { t, language }) || '–';
    return wordValue(table, field, record[field], { t, format, nameOf }) || '–';
  };

  return { labelOf: (field) => reference.nameOf(questionIdOf(field)) || labelOf(holderOf(field), t), wordsFor };
};
