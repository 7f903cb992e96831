import { compoundOf } from './parseName.js';
import { soundDistance } from './soundDistance.js';

// Ranks a typing slip after any likeness of sound.
const SLIP = 1000;

const openAlike = (first, second) => second.openings.some((opening) => first.nearOpenings.has(opening));

const distanceBetween = (first, second) => {
  if (first === second) return 0;
  if (!openAlike(first, second)) return Infinity;
  if (!first.distances.has(second)) first.distances.set(second, soundDistance(first, second));
  return first.distances.get(second);
};

// Arabic spells in about three letters what Latin does in four.
const sizeOf = ({ letters, isArabic }) => letters.length * (isArabic ? 4 / 3 : 1);

/** Brothers and sisters differ by their given name alone, so less is let pass there. A longer word may differ more. */
const allowance = (first, second, isStrict) => {
  const size = (sizeOf(first) + sizeOf(second)) / 2;
  if (isStrict) return Math.min(25 + 5 * size, 65);
  return Math.min((first.isArabic === second.isArabic ? 10 : 20) + 14 * size, 110);
};

/** What is left of two texts without the start and the end that they share. */
const unshared = (first, second) => {
  const most = Math.min(first.length, second.length);
  let [start, end] = [0, 0];
  while (start < most && first[start] === second[start]) start++;
  while (start + end < most && first.at(-1 - end) === second.at(-1 - end)) end++;
  return { start, one: first.slice(start, first.length - end), other: second.slice(start, second.length - end) };
};

/** One letter added, dropped or changed, or two swapped. Short words are exempt: Fall is not Tall mistyped. */
const isSlip = (first, second, isStrict) => {
  if (Math.abs(first.letters.length - second.letters.length) > 1) return false;
  const { start, one, other } = unshared(first.letters, second.letters);
  if (one.length > 2 || /\d/.test(one + other)) return false;
  const isSwap = one.length === 2 && other === one[1] + one[0];
  // Most slips in a given name spell another name. A swap seldom does, but for Ahmed and Hamed, or عامر and عمار.
  if (isStrict) return isSwap && start > 0 && !one.includes('ا');
  return isSwap || (one.length < 2 && other.length < 2 && Math.max(sizeOf(first), sizeOf(second)) >= 5);
};

const costOf = (first, second, isStrict, maySlip) => {
  const distance = distanceBetween(first, second);
  if (distance <= allowance(first, second, isStrict)) return distance;
  return maySlip && isSlip(first, second, isStrict) ? SLIP : Infinity;
};

/** The word at `at`, said as one with the next if `span` is 2. Nothing if one of them is used up. */
const wordAt = (words, at, span) =>
  span === 1 ? words[at] : words[at] && words[at + 1] && compoundOf(words[at], words[at + 1]);

// How many words of each name one match may take.
const SPANS = [
  [1, 1],
  [1, 2],
  [2, 1],
];
const ONE_EACH = SPANS.slice(0, 1);

const spansFrom = (word, other) => (word.isShort || other.isShort || openAlike(word, other) ? SPANS : ONE_EACH);

/** Whether each word of `part` has its own like in `whole`, with one slip at most. */
const liesWithin = (part, whole, isLenient) => {
  // Ahmed Ould Mohamed is not Mohamed Ould Ahmed.
  const keepsOrder = part.hasLineage || whole.hasLineage;
  const free = [...whole.words];
  let [at, matched, maySlip] = [0, 0, true];
  while (at < part.words.length) {
    let best = { cost: Infinity };
    for (let place = 0; place < (keepsOrder && at === 0 ? 1 : free.length) && best.cost > 0; place++) {
      if (!free[place]) continue;
      for (const [span, otherSpan] of spansFrom(part.words[at], free[place])) {
        const [word, other] = [wordAt(part.words, at, span), wordAt(free, place, otherSpan)];
        if (!word || !other) continue;
        const isStrict = span !== otherSpan || (!isLenient && (at === 0 || place === 0));
        const cost = costOf(word, other, isStrict, maySlip);
        if (cost < best.cost) best = { cost, span, place, otherSpan };
        if (cost === 0) break;
      }
    }
    if (best.cost === Infinity) return false;
    free.fill(null, best.place, best.place + best.otherSpan);
    maySlip &&= best.cost !== SLIP;
    at += best.span;
    matched++;
  }
  // Mohamed Lemine Ould Sidi is the brother of Mohamed Ould Sidi.
  if (!isLenient && part.givenWords > 0 && free.slice(0, whole.givenWords).some(Boolean)) return false;
  // Oumar Amadou Sow is the son of Amadou Sow, and Amadou alone could be anyone.
  return !free[0] && matched >= (free.some(Boolean) ? 2 : 1);
};

const eitherWithin = (first, second, isLenient) =>
  (first.words.length <= second.words.length && liesWithin(first, second, isLenient)) ||
  (second.words.length <= first.words.length && liesWithin(second, first, isLenient));

/** Whether two parsed names can be one person's: like words in any order, give or take a father's name. */
export const namesAlike = (first, second) => eitherWithin(first, second, false);

/** Like `namesAlike`, but the given name may differ as much as the others. This alone would take in siblings. */
export const namesNear = (first, second) => eitherWithin(first, second, true);

const shortens = (short, long) => short.letters.length >= 4 && long.letters.startsWith(short.letters);

/** Whether the given names are near, or one is short for the other, whatever follows them. */
export const givenNamesNear = ({ words: [first] }, { words: [second] }) =>
  Boolean(first && second) &&
  (costOf(first, second, false, true) < Infinity || shortens(first, second) || shortens(second, first));
