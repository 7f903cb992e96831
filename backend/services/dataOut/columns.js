import { LEVELS } from '../../../common/rules/reference.js';

// Columns that several tables have. tables.js says what a column holds.

const ID_WIDTH = 38;

export const STUDENT_ID = { name: 'studentId', width: ID_WIDTH, of: ({ person }) => person.id };
export const COURSE_ID = { name: 'courseId', width: ID_WIDTH, of: ({ course }) => course.id };

/** For what several cells of a row share. They are asked for one after another, so only the last result is kept. */
export const oncePerRow = (workOut) => {
  let [last, result] = [];
  return (entry) => {
    if (entry !== last) result = workOut((last = entry));
    return result;
  };
};

/** The same column under the name `id`, for the table whose rows it tells apart. */
export const asOwnId = (column, { t }) => ({
  ...column,
  name: 'id',
  title: t(`dataOut.column.${column.name}`),
  meaning: t(`dataOut.meaning.${column.name}`),
});

/** A column of one of `values`, whose words are under `group` in the locales. */
export const choiceColumn = ({ inWords, t }, { values, group, of, ...column }) => {
  const words = new Map(values.map((value) => [value, inWords ? t(`${group}.${value}`) : value]));
  return { ...column, of: (entry) => words.get(of(entry)) };
};

/** Yes is 1 and no is 0, which add up in any language. What is not known stays empty. */
export const flagColumn = (name, of) => ({
  name,
  type: 'number',
  of: (entry) => (of(entry) == null ? null : Number(of(entry))),
});

/** The four levels of a village, which is a person's `home` or that of a `course`. */
export const placeColumns = ({ paths, t }, whose, villageIdOf) => {
  const pathOf = oncePerRow((entry) => paths.get(villageIdOf(entry)));
  return LEVELS.map((level, depth) => ({
    name: whose + level[0].toUpperCase() + level.slice(1),
    title: t(`dataOut.place.${whose}`, { level: t(`level.${level}`) }),
    meaning: t(`dataOut.meaning.${whose}Place`),
    width: 20,
    of: (entry) => pathOf(entry)?.[depth],
  }));
};
