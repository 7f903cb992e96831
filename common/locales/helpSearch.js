import MiniSearch from 'minisearch';
import { searchWords } from '../rules/text.js';

const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;
// A topic that scores under this share of the best one only happens to use a word of the question.
const LEAST_SHARE = 0.4;

const wordsOf = (text) =>
  searchWords(text.replace(/['’]/g, ' '))
    .map((word) => word.replace(ARABIC_ARTICLE, ''))
    .filter((word) => word.length > 1);

/** Gives `search(question)`, which finds the worded `topics` that answer it, the best first. */
export const helpSearcher = (topics, t) => {
  const filler = new Set(wordsOf(t('helpSearch.filler')));
  const tokenize = (text) => wordsOf(text).filter((word) => !filler.has(word));
  const index = new MiniSearch({
    fields: ['subject', 'steps'],
    tokenize,
    searchOptions: { boost: { subject: 4 }, prefix: true, fuzzy: (word) => word.length > 4 && 1 },
  });
  index.addAll(
    topics.map(({ name, title, steps }, id) => ({
      id,
      subject: `${title} ${t(`helpSearch.also.${name}`, { defaultValue: '' })}`,
      steps: steps.flatMap((parts) => parts.map(({ text }) => text)).join(' '),
    })),
  );

  return (question) => {
    if (tokenize(question).length === 0) return topics;
    const found = index.search(question);
    return found.filter(({ score }) => score >= LEAST_SHARE * found[0].score).map(({ id }) => topics[id]);
  };
};
