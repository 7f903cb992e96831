// The sounds are those of sounds.js. A distance of 100 is one plainly different consonant.
const DIFFERENT = 100;

const CONSONANTS = 'bpfvtθsšzðdjgɣqkxlrmn';
const SHORT_VOWELS = 'aeiou';
const LONG_VOWELS = 'AIUY';

// What it costs to hear one sound for the other.
const SWAPS = {
  0: 'aA iI uU oU aY AY lL aʕ eʕ iʕ oʕ uʕ',
  5: 'ou iY IY fv kq tθ dð gɣ',
  10: 'eA eY zð gq gj',
  15: 'ae ei eI bp kx',
  25: 'sθ θð gk qɣ kɣ jɣ eo eu',
  40: 'sz sš ao',
  50: 'ai au io iu oA jz hx kš',
  70: 'iA aI uA aU eU',
};
const NEIGHBOURS = {};
for (const [cost, pairs] of Object.entries(SWAPS)) {
  for (const [first, second] of pairs.split(' ')) {
    NEIGHBOURS[first] = { ...NEIGHBOURS[first], [second]: Number(cost) };
    NEIGHBOURS[second] = { ...NEIGHBOURS[second], [first]: Number(cost) };
  }
}

const isVowel = (sound) => SHORT_VOWELS.includes(sound) || LONG_VOWELS.includes(sound);

/** What it costs that the other word has nothing for this sound. */
const gapCost = (sounds, at, isArabic, isOtherArabic) => {
  const sound = sounds[at];
  const isLast = at === sounds.length - 1;
  if (sound === 'L') return 0;
  if (sound === 'ʕ') return isOtherArabic ? 70 : at === 0 ? 40 : 5;
  if (sound === 'h') return isOtherArabic && isArabic ? DIFFERENT : isLast ? 10 : 40;
  if (!isVowel(sound)) return DIFFERENT;
  // A vowel that Arabic writes is part of the name: it parts حسين from Hassan.
  if (isArabic) return !isOtherArabic && isVowel(sounds[at - 1]) ? 35 : 70;
  // So is a last vowel, which parts Samira from Samir, unless it is a case ending: Zeinebou is زينب.
  if (isLast && isOtherArabic && (sound === 'u' || sounds[at - 1] === 'h')) return 45;
  if (isLast) return isVowel(sounds[at - 1]) && sound !== 'a' ? 30 : 70;
  if (LONG_VOWELS.includes(sound)) return at === 0 || isOtherArabic ? 65 : 30;
  if (at === 0) return 40;
  if (isOtherArabic) return 0;
  return sound === 'e' || isVowel(sounds[at - 1]) || isVowel(sounds[at + 1]) ? 20 : 30;
};

const gapCosts = (sounds, word, other) =>
  sounds.split('').map((_, at) => gapCost(sounds, at, word.isArabic, other.isArabic));

const align = (first, firstGaps, second, secondGaps) => {
  const row = [0];
  for (const gap of secondGaps) row.push(row.at(-1) + gap);
  for (let i = 0; i < first.length; i++) {
    const neighbours = NEIGHBOURS[first[i]];
    let diagonal = row[0];
    row[0] += firstGaps[i];
    for (let j = 0; j < second.length; j++) {
      const swapped = diagonal + (first[i] === second[j] ? 0 : (neighbours?.[second[j]] ?? DIFFERENT));
      diagonal = row[j + 1];
      row[j + 1] = Math.min(swapped, diagonal + firstGaps[i], row[j] + secondGaps[j]);
    }
  }
  return row.at(-1);
};

/** How far apart the nearest readings of two words are: an edit distance in which likely changes cost little. */
export const soundDistance = (first, second) => {
  let least = Infinity;
  for (const one of first.readings) {
    const gaps = gapCosts(one, first, second);
    for (const other of second.readings)
      least = Math.min(least, align(one, gaps, other, gapCosts(other, second, first)));
  }
  return least;
};

const isConsonant = (sound) => CONSONANTS.includes(sound);
const nearTo = (sound) => (sound ? [sound, ...Object.keys(NEIGHBOURS[sound] ?? {}).filter(isConsonant)] : ['']);

/** The first two consonants of each reading. Like words have near openings, so most pairs need no alignment. */
export const openingsOf = (readings) => [
  ...new Set(readings.map((sounds) => sounds.split('').filter(isConsonant).slice(0, 2).join(''))),
];

export const openingsNear = (openings) =>
  new Set(
    openings.flatMap(([first, second]) => nearTo(first).flatMap((one) => nearTo(second).map((other) => one + other))),
  );
