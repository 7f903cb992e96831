const STANDINGS = ['flagged', 'outdated', 'due', 'unissued', 'valid', 'revoked'];

// The roll comes in order of name.
const VALUES = {
  fullName: (_item, place) => place,
  presence: (item) => item.presentCount,
  scoreBefore: (item) => item.scoreBefore,
  scoreAfter: (item) => item.scoreAfter,
  gain: (item) => item.gain,
  standing: (item) => item.standing && STANDINGS.indexOf(item.standing),
};

const flaggedFirst = (item) => (item.standing === 'flagged' ? 0 : null);

/** A course's results by one column, with its blanks last either way. With no column, those to review come first. */
export const sortResults = (items, { key, descending }) => {
  const valueOf = Object.keys(VALUES).includes(key) ? VALUES[key] : flaggedFirst;
  const rows = items.map((item, place) => ({ item, place, value: valueOf(item, place) }));
  const filled = rows
    .filter(({ value }) => value !== null)
    .sort((first, second) => (descending ? -1 : 1) * (first.value - second.value) || first.place - second.place);
  return [...filled, ...rows.filter(({ value }) => value === null)].map(({ item }) => item);
};
