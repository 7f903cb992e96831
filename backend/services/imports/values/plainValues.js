import { LANGUAGES, translator } from '../../../../common/locales/index.js';
import { choicesOf, valueInWords } from '../../../../common/rules/imports.js';
import { searchKey } from '../../../../common/rules/text.js';
import { readTick } from '../tables/records.js';

/** Gives the reader of a field that has none of its own. It knows a choice by its words, and leaves the rest to the rule. */
export const plainReader = (field, rule) => {
  const valueOf = new Map(
    choicesOf(rule).flatMap((value) =>
      LANGUAGES.map((language) => [searchKey(valueInWords(translator(language), field, value)), value]),
    ),
  );
  return (text) => {
    if (!text) return { value: undefined };
    return { value: valueOf.get(searchKey(text)) ?? (rule.type === 'boolean' ? readTick(text) : null) ?? text };
  };
};
