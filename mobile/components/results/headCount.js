import { headCountSchema } from '../../../common/rules/results.js';

export const HEAD_COUNT_FIELDS = Object.keys(headCountSchema.fields);

export const describeHeadCount = (t, format, course) =>
  format.parts(
    ...HEAD_COUNT_FIELDS.filter((field) => course[field] !== null).map((field) =>
      t(`headCount.counted.${field}`, { count: course[field], number: format.number(course[field]) }),
    ),
  ) || t('headCount.none');
