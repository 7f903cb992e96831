import { array, mixed, object, string } from 'yup';
// It words yup's faults, which a schema takes up as it is built.
import './fields.js';

export const MAX_BATCH_WRITES = 500;
/** Before it is compressed. */
export const MAX_BATCH_BYTES = 8 * 1024 * 1024;
export const MAX_KEY_LENGTH = 200;

// A time that can't be read costs the write only its time.
export const savedAtFrom = (given) =>
  typeof given === 'string' && /^\d{4}-/.test(given) && Date.parse(given) ? new Date(given).toISOString() : null;

const writeSchema = object({
  key: string().strict().required().max(MAX_KEY_LENGTH),
  method: string().strict().required(),
  path: string().strict().required(),
  body: mixed().nullable(),
  savedAt: mixed()
    .transform((_, given) => savedAtFrom(given))
    .nullable(),
});

export const batchSchema = object({ writes: array(writeSchema.required()).required().max(MAX_BATCH_WRITES) });
