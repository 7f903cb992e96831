import { cleanPhone, latinDigits, searchKey } from '../../../../common/rules/text.js';

// Each reader in this folder gives `{ value }`, with `notices` for what it assumed, or `{ code }` for a cell that it cannot read.

// The ways that people stop a spreadsheet from dropping leading zeros: '0012 and ="0012".
const TEXT_GUARD = /^['’]|^="|"$/g;
const EXPONENT = /^(\d)(?:[.,](\d+)e\+?|e\+)(\d{1,3})$/i;
const EMPTY_DECIMALS = /^(\d{5,}|\d{1,3}(?: \d{3})+)[.,]00?$|^(\d{1,3}(?:,\d{3})+)\.00?$|^(\d{1,3}(?:\.\d{3})+),00?$/;
const THOUSANDS_COMMAS = /^\d{1,3}(,\d{3})+$/;
const WORDS_FOR_ID = /^\D*$|\p{L}{3}[ :]| \(?\p{L}{3}|°/u;
const NO_NUMBER = /^(0+|x+|na|nan|nd|non?|sans\D*|pasd\D*|encours|inconnue?|unknown|غيرمتوفر)$/;
const BETWEEN_PHONES = /[/\\|,;،&]| (?:ou|et|or|and|أو|و) /i;
const LONGEST_PHONE = 15;

const isWholePhone = (text) => /^\d{8,15}$/.test(cleanPhone(text));

/** Undoes what a spreadsheet does to digits that it takes for an amount. */
const readDigits = (text, roundedCode) => {
  if (!text || /^\d*[1-9]\d*$/.test(text)) return { value: text || null };
  if (NO_NUMBER.test(searchKey(text))) return { value: null, notices: ['read_as_empty'] };
  const typed = latinDigits(text.normalize('NFKC')).replace(TEXT_GUARD, '');
  const [, first, decimals = '', power] = EXPONENT.exec(typed) ?? [];
  if (first)
    return decimals.length === Number(power) && power < 15 ? { value: first + decimals } : { code: roundedCode };
  const whole = typed.replace(EMPTY_DECIMALS, '$1$2$3');
  return { value: THOUSANDS_COMMAS.test(whole) ? whole.replaceAll(',', '') : whole };
};

export const readNationalId = (text) => {
  const id = readDigits(text, 'id_rounded');
  // A remark such as "lost" would make one person of everybody who has it, and "NNI 123" would never match 123.
  return id.value && WORDS_FOR_ID.test(id.value) ? { code: 'id_unreadable' } : id;
};

/** The first of several numbers in one cell, if there are several. */
const firstPhoneIn = (text) => {
  const typed = latinDigits(text);
  const digits = typed.replace(/\D/g, '');
  const [first, second] = typed.split(BETWEEN_PHONES);
  if (isWholePhone(first) && /\d/.test(second ?? '')) return first;
  // Spaces and hyphens also stand inside a number, so they part two only when one would be too long.
  if (digits.length <= LONGEST_PHONE || !/\d\D+\d/.test(typed)) return null;
  const half = digits.length % 2 === 0 && digits.slice(0, digits.length / 2);
  return [typed.split(/ ?[-–] ?/)[0], typed.split(' ')[0], half].find((part) => part && isWholePhone(part));
};

export const readPhone = (text) => {
  const phone = readDigits(text?.replace(/[()]/g, ''), 'phone_rounded');
  const first = phone.value && !isWholePhone(phone.value) && firstPhoneIn(phone.value);
  return first ? { value: first, notices: ['second_phone'] } : phone;
};
