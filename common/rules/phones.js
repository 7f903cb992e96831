import { latinDigits } from './text.js';

/** No number is shorter, so these last digits are the same however a number is written. */
export const PHONE_TAIL_LENGTH = 8;

const digitsOf = (phone) => latinDigits(phone).replace(/\D/g, '');

export const phoneTail = (phone) => digitsOf(phone).slice(-PHONE_TAIL_LENGTH);

/** The digits of a number, less the 00 or 0 that is dialled before it. */
export const significantDigits = (phone) => digitsOf(phone).replace(/^0+/, '');

/** Whether both are given and are one number, with or without its country code: +222 46 00 11 22 is 46001122. */
export const samePhone = (first, second) => {
  if (!first || !second) return false;
  if (first === second) return true;
  if (phoneTail(first) !== phoneTail(second)) return false;
  const [shorter, longer] = [first, second].map(significantDigits).sort((a, b) => a.length - b.length);
  return longer.endsWith(shorter) && /^(\d{1,3}0?)?$/.test(longer.slice(0, longer.length - shorter.length));
};

// Fewer digits are in too many numbers.
const SHORTEST_SEARCH = 4;

/**
 * What a search asks of a phone, if it may be one: that it holds `digits`, or is one of the `localForms` that those
 * digits have without a country code.
 */
export const searchedPhone = (search) => {
  const digits = significantDigits(search);
  if (/\p{L}/u.test(search) || digits.length < SHORTEST_SEARCH) return null;
  const locals = [1, 2, 3].map((length) => significantDigits(digits.slice(length)));
  const localForms = locals
    .filter(({ length }) => length >= PHONE_TAIL_LENGTH)
    .flatMap((local) => [local, `0${local}`]);
  return { digits, localForms };
};
