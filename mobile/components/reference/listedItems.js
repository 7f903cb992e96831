import { allNames } from '../../../common/rules/reference.js';
import { holdsWords, nameKeyOfAll, searchWords } from '../../../common/rules/text.js';
import { referenceOptions } from '../places/referenceOptions';

/** A list's items that match a search in any language, or else `filters`, in the order of the names that are shown. */
export const listedItems = (reference, table, search, filters = {}) => {
  const words = searchWords(search);
  const isFiltered = (item) => Object.entries(filters).every(([name, value]) => item[name] === value);
  const isFound = (item) => holdsWords(nameKeyOfAll(allNames(item)), words);
  const items = reference[table].filter(search.trim() ? isFound : isFiltered);
  return referenceOptions(reference, items).map(({ value }) => reference.find(value));
};
