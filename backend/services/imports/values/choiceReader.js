import { LEVELS } from '../../../../common/rules/reference.js';
import { uniqueKey } from '../../../../common/rules/text.js';
import { readGender } from './genders.js';

/**
 * Reads the cells that name one of a set of values, with the user's `matches` and `defaults`.
 * `unknown` gathers each value that the register could not settle, once for all its rows.
 */
export const choiceReader = (lists, { matches, defaults }) => {
  const keyOf = (field, value) => `${field} ${uniqueKey(value)}`;
  const matched = new Map(matches.map(({ field, value, to }) => [keyOf(field, value), to]));
  const unknown = new Map();
  const seen = new Map();

  const settle = (field, value, reading) => {
    if (!reading.code) return reading;
    const key = keyOf(field, value);
    if (!unknown.has(key)) unknown.set(key, { ...reading, field, value, to: matched.get(key) ?? null, count: 0 });
    return { ...(matched.has(key) ? { value: matched.get(key) } : reading), tally: unknown.get(key) };
  };

  const choose = (field, value, read, scope = '') => {
    if (!value) return { value: defaults[field] ?? null };
    const key = `${field} ${scope} ${value}`;
    if (!seen.has(key)) seen.set(key, settle(field, value, read(value)));
    const reading = seen.get(key);
    if (reading.tally) reading.tally.count += 1;
    return reading;
  };

  const readChoices = (texts) => {
    const path = LEVELS.map((level) => texts[level]);
    const fullPlace = texts.village && path.filter(Boolean).reverse().join(', ');
    const villageId = choose('village', fullPlace, () => lists.place(path));
    const readCooperative = (name) => lists.cooperative(name, villageId.value);
    return {
      gender: choose('gender', texts.gender, readGender),
      villageId,
      cooperativeId: choose('cooperative', texts.cooperative, readCooperative, villageId.value),
      specialtyId: choose('specialty', texts.specialty, lists.specialty),
      extraSpecialtyId: choose('extraSpecialty', texts.extraSpecialty, lists.specialty),
    };
  };
  return { readChoices, unknown };
};
