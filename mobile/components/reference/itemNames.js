import { NAME_FIELDS } from '../../../common/rules/reference.js';

const TRANSLATIONS = Object.values(NAME_FIELDS);

/**
 * Which of an item's names its form shows. The `main` one is that which a user of `language` sees in the lists.
 * When that is a translation, the plain `name` is among the `others`, unless it only repeats one, which it then `follows`.
 */
export const nameFieldsOf = (item, language) => {
  const main = NAME_FIELDS[language];
  if (!item[main]) return { main: 'name', others: TRANSLATIONS };
  const others = TRANSLATIONS.filter((field) => field !== main);
  const follows = [main, ...others].find((field) => item[field] === item.name);
  return { main, others: follows ? others : [...others, 'name'], follows };
};
