import { filterNames } from '../../../common/locales/reportWording.js';
import { flatten, questionIdOf } from '../../../common/records/answers.js';
import { answerFilterNames, answerInWords } from '../../../common/rules/questions.js';
import { localName } from '../../../common/rules/reference.js';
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
  'indicators.figure': 'reports.figure',
  'followUps.outcome': 'visitOutcome',
  'regions.level': 'level',
  'questions.about': 'questions.about',
  'questions.type': 'questions.type',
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
  'figuresOnly',
  'withNames',
];
const RENAMED = { specialtyIds: 'specialties', subjectIds: 'subjects', assistantIds: 'assistants', parentId: 'place' };
const LABEL_GROUPS = ['history.field', 'field', 'reference', 'mailSettings'];

/** A field's label. One with none is bookkeeping, and is not shown. `nameOf` names an answer's question. */
export const labelOf = (field, t, nameOf) => {
  if (questionIdOf(field)) return nameOf?.(questionIdOf(field)) || t('field.answers');
  return [...LABEL_GROUPS.map((group) => `${group}.${field}`), `field.${RENAMED[field] ?? field.replace(/Id$/, '')}`]
    .map((key) => t(key, { defaultValue: '' }))
    .find(Boolean);
};

// History holds a list as it is stored.
const listIn = (value) => (typeof value === 'string' ? JSON.parse(value) : value);

/** A report's or an indicator's filters in words, by the names that the lists have today. */
export const wordFilters = ({ answer, ...filters }, wording) => {
  const names = Object.fromEntries(Object.values(filters).map((id) => [id, { name: wording.nameOf(id) }]));
  return wording.format.parts(
    ...filterNames({ filters, names }, wording),
    ...answerFilterNames(answer, wording.find, wording),
  );
};

/** A value of any record in words. `nameOf` names the record that an id points at. */
export const wordValue = (table, field, value, { t, format, language, find, nameOf }) => {
  if (value == null) return '';
  if (questionIdOf(field)) return answerInWords(find(questionIdOf(field)), value, { t, language });
  if (field === 'choices')
    return format.parts(...listIn(value).flatMap((choice) => (choice.retired ? [] : localName(choice, language))));
  if (ENUM_WORDS[`${table}.${field}`]) return t(`${ENUM_WORDS[`${table}.${field}`]}.${value}`);
  if (FLAGS.includes(field)) return t(value ? 'shell.yes' : 'shell.no');
  if (field === 'qualifications') return format.parts(...listIn(value));
  if (field === 'yearStartMonth') return format.monthName(value);
  if (field === 'filters') return wordFilters(listIn(value), { t, format, language, find, nameOf });
  if (field === 'yearTargets')
    return format.parts(...Object.entries(listIn(value)).map(([year, target]) => `${format.number(target)} (${year})`));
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
    return (
      wordValue(table, field, flatten(record)[field], { t, format, language, find: reference.find, nameOf }) || '–'
    );
  };

  return { labelOf: (field) => labelOf(field, t, reference.nameOf), wordsFor };
};
