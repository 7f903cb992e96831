import { nameFieldsOf } from '../../../../common/rules/imports.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { uniqueKey } from '../../../../common/rules/text.js';

export const placeName = (texts, level) =>
  texts[level] || texts[`${level}Fr`] || texts[`${level}Ar`] || texts[`${level}En`] || '';

/**
 * Repeats the places of the row above in a row's empty place cells, as far down as `deepestOf(texts)`.
 * It stops where the two rows name different places: a new department does not inherit the last one's municipality.
 */
export const fillPlacesDown = (rows, deepestOf) => {
  rows.forEach(({ texts, notices }, index) => {
    const above = rows[index - 1]?.texts ?? {};
    for (const level of LEVELS.slice(0, deepestOf(texts) + 1)) {
      const [own, inherited] = [placeName(texts, level), placeName(above, level)];
      if (own && uniqueKey(own) !== uniqueKey(inherited)) return;
      if (own || !inherited) continue;
      for (const field of nameFieldsOf(level)) if (field in texts) texts[field] = above[field];
      notices.push('filled_down');
    }
  });
};
