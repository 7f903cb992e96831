import { headCountSchema } from '../../../common/rules/results.js';

export const HEAD_COUNT_FIELDS = Object.keys(headCountSchema.fields);

/** A course's head count in words, or nothing when it has none. */
export const describeCrowd = (course, { t, format }) =>
  format.parts(
    ...HEAD_COUNT_FIELDS.filter((field) => course[field] !== null).map((field) =>
      t(`headCount.counted.${field}`, { count: course[field], number: format.number(course[field]) }),
    ),
  );
