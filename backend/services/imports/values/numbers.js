import { latinDigits, searchKey } from '../../../../common/rules/text.js';

// Each reader in this folder gives `{ value }`, or `{ code }` for a cell that it cannot read.

// The ways that people stop a spreadsheet from dropping leading zeros: '0012 and ="0012".
const TEXT_GUARD = /^['’]|^="|"$/g;
const EXPONENT = /^(\d)(?:[.,](\d+)e\+?|e\+)(\d{1,3})$/i;
const EMPTY_DECIMALS = /^(\d{5,}|\d{1,3}(?: \d{3})+)[.,]00?$|^(\d{1,3}(?:,\d{3})+)\.00?$|^(\d{1,3}(?:\.\d{3})+),00?$/;
const THOUSANDS_COMMAS = /^\d{1,3}(,\d{3})+$/;
const WORDS_FOR_ID = /^\D*$|\p{L}{3}[ :]| \(?\p{L}{3}|°/u;
const NO_NUMBER = /^(0+|x+|na|nan|nd|non?|sans\D*|pasd\D*|encours|inconnue?|unknown|غيرمتوفر)$/;

/** Undoes what a spreadsheet does to digits that it takes for an amount. */
const readDigits = (text, roundedCode) => {
  if (!text || /^\d*[1-9]\d*$/.test(text)) return { value: text || null };
  if (NO_NUMBER.test(searchKey(text))) return { value: null };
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

export const readPhone = (text) => readDigits(text?.replace(/[()]/g, ''), 'phone_rounded');
