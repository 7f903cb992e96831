import { nameKeyOf } from '../../../common/rules/text.js';

/** Places, cooperatives or specialties as a picker's options, in the order of the names that this language shows. */
export const referenceOptions = (reference, items) =>
  items
    .map(({ id }) => ({ value: id, label: reference.nameOf(id), sortKey: nameKeyOf(reference.nameOf(id)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey)));

/** The place that a village or a cooperative lies in. */
export const parentOf = (item) => item.parentId ?? item.villageId;

/** Gives how many levels of its path a village or cooperative shares with that place. */
export const nearnessTo = (reference, regionId) => {
  const home = reference.pathOf(regionId);
  return (item) => reference.pathOf(parentOf(item)).filter((region) => home.includes(region)).length;
};

/** Villages or cooperatives as options, nearest to a place first. */
export const nearestOptions = (reference, items, regionId) => {
  const nearnessOf = nearnessTo(reference, regionId);
  return referenceOptions(reference, items)
    .map((option) => {
      const item = reference.find(option.value);
      return { ...option, note: reference.nameOf(parentOf(item)), nearness: nearnessOf(item) };
    })
    .sort((first, second) => second.nearness - first.nearness);
};

/** Every cooperative, since people also join one in the next village. */
export const cooperativeOptions = (reference, regionId) => nearestOptions(reference, reference.cooperatives, regionId);
