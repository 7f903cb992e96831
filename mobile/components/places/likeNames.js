import { namesNear } from '../../../common/rules/names/likeness.js';
import { nameParser } from '../../../common/rules/names/parseName.js';
import { allNames } from '../../../common/rules/reference.js';
import { searchKey } from '../../../common/rules/text.js';
import { nearnessTo, parentOf } from './referenceOptions';

const MOST_SHOWN = 4;
const SHORTEST_PART = 4;

const parseName = nameParser();
const readName = (name) => ({ key: searchKey(name), ...parseName(name) });

const known = new WeakMap();
const namesOf = (item) => known.get(item) ?? known.set(item, allNames(item).map(readName)).get(item);

const holds = (whole, part) => part.key.length >= SHORTEST_PART && whole.key.includes(part.key);

const likenessOf = (first, second) => {
  if (!first.key || !second.key) return 0;
  if (first.key === second.key) return 3;
  return namesNear(first, second) ? 2 : Number(holds(first, second) || holds(second, first));
};

/** Whether an item of a reference list is a village or a cooperative. */
export const canBeMerged = (item) => item.level === 'village' || Boolean(item.villageId);

/** The few others of its state that `item` may be, by spelling or by sound in either script, nearest first. */
export const likeItems = (reference, table, item) => {
  const nearnessOf = nearnessTo(reference, parentOf(item));
  const likenessTo = (other) =>
    Math.max(0, ...namesOf(item).flatMap((name) => namesOf(other).map((otherName) => likenessOf(name, otherName))));
  return reference[table]
    .filter((other) => canBeMerged(other) && other.id !== item.id && (!parentOf(item) || nearnessOf(other) > 0))
    .filter(likenessTo)
    .sort((first, second) => nearnessOf(second) - nearnessOf(first) || likenessTo(second) - likenessTo(first))
    .slice(0, MOST_SHOWN);
};
