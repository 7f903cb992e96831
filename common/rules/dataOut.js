import { object } from 'yup';
import { calendarDate, dateNotBefore, flag, reference, references, text } from './fields.js';
import { reportFilterSchema } from './periodReport.js';

/** A report's filters, where the period may be open at either end. */
export const openPeriodSchema = reportFilterSchema.shape({ from: calendarDate(), to: dateNotBefore('from') });

export const dataKeySchema = object({
  name: text().required().max(100),
  withNames: flag(false),
  projectId: reference(),
  regionIds: references(100),
});
