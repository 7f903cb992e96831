import { array, boolean, number, object, setLocale, string, ValidationError } from 'yup';
import { isCalendarDate } from './dates.js';
import { Refusal } from './refusal.js';
import { cleanLine, cleanLines, cleanPhone, latinDigits } from './text.js';

// Every message is a key under `errors` in the locales, so a form and the server word a fault alike.
setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'invalid',
    notType: 'invalid',
  },
  string: { min: 'invalid', max: 'too_long', matches: 'invalid', email: 'email_invalid' },
  number: { min: 'invalid', max: 'invalid', integer: 'whole_number' },
  array: { min: 'required', max: 'too_many' },
});

export const GENDERS = ['female', 'male'];
export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const isTyped = (value) => typeof value === 'string' || typeof value === 'number';

// Each builder below gives an optional field, null when left blank. Add `.required()` where it must be filled.

export const text = (clean = cleanLine) =>
  string()
    .transform((_, typed) => (isTyped(typed) ? clean(String(typed)) || null : typed))
    .nullable()
    .default(null);

export const paragraph = () => text(cleanLines);

export const reference = () => text((id) => id.toLowerCase()).matches(UUID);

export const references = (most) =>
  array(reference().required())
    .transform((ids) => (Array.isArray(ids) ? [...new Set(ids.map((id) => id?.toLowerCase?.() ?? id))] : (ids ?? [])))
    .max(most)
    .default([]);

export const choice = (options) => text().oneOf(options);

export const flag = (initial) => boolean().default(initial);

// Text in any other form than `pattern` is refused, where Number would guess: "2,000" is neither 2 nor a decimal.
const numberWritten = (pattern, toPlain) =>
  number()
    .transform((value, typed) => {
      if (typeof typed !== 'string') return isTyped(typed) ? value : typed;
      const written = latinDigits(cleanLine(typed));
      if (!written) return null;
      return pattern.test(written) ? Number(toPlain(written)) : NaN;
    })
    .nullable()
    .default(null);

/** Up to two decimals, after any language's point or comma. */
export const decimal = () => numberWritten(/^-?\d*([.,٫،]\d{0,2})?$/, (written) => written.replace(/[,٫،]/, '.'));

/** Its thousands may be set apart in any language's way: 2,000 or 2.000 or 2 000. */
export const wholeNumber = (least, most, code = 'invalid') =>
  numberWritten(/^-?(\d+|[1-9]\d{0,2}([ .,٬،'’])\d{3}(\2\d{3})*)$/, (written) => written.replace(/[^\d-]/g, ''))
    .typeError(code)
    .integer(code)
    .min(least, code)
    .max(most, code);

const youthAge = wholeNumber(10, 100, 'youth_range');

export const youthAges = {
  youthMinAge: youthAge,
  youthMaxAge: youthAge.test(
    'order',
    'youth_range',
    (age, { parent }) => age === null || typeof parent.youthMinAge !== 'number' || age >= parent.youthMinAge,
  ),
};

export const calendarDate = () =>
  text(latinDigits).test({ name: 'date', message: 'date_invalid', skipAbsent: true, test: isCalendarDate });

/** A date that may not come before the one in the field `start`. */
export const dateNotBefore = (start) =>
  calendarDate().test(
    'order',
    'end_before_start',
    (date, { parent }) =>
      !date || typeof parent[start] !== 'string' || !isCalendarDate(parent[start]) || date >= parent[start],
  );

export const personName = () =>
  text()
    .required()
    .min(2, 'name_length')
    .max(100, 'name_length')
    .matches(/[\p{Lu}\p{Ll}\p{Lo}]/u, 'name_letters');

export const phone = () => text(cleanPhone).matches(/^\d{8,15}$/, 'phone_invalid');

export const email = () =>
  text((address) => cleanLine(address).toLowerCase())
    .max(190)
    .email();

/** For an address that is given for the first time. Signing in takes any `email`, as accounts may have older ones. */
export const fullEmail = () => email().matches(/@(localhost|.+\.[a-z][a-z\d-]+)$/, 'email_invalid');

/** The `id` that a caller may give a record that it creates. */
export const newRecordSchema = object({ id: reference() });

/** Gives the cleaned values, or throws a refusal that names each field at fault. */
export const validate = (schema, input, context) => {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    // yup trips over a key that every object inherits, such as `constructor` or `toString`.
    if (error instanceof TypeError) throw new Refusal(400, 'unreadable_request');
    if (!ValidationError.isError(error)) throw error;
    const fieldCodes = {};
    for (const fault of error.inner) fieldCodes[fault.path || 'body'] ??= fault.message;
    throw new Refusal(400, 'invalid_input', { fieldCodes });
  }
};
