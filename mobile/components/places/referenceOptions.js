import { nameKeyOf } from '../../../common/rules/text.js';

/** Places, cooperatives or specialties as a picker's options, in the order of the names that this language shows. */
export const referenceOptions = (reference, items) =>
  items
    .map(({ id }) => ({ value: id, label: reference.nameOf(id), sortKey: nameKeyOf(reference.nameOf(id)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey)));

/** Every cooperative, nearest to a place first, since people also join one in the next village. */
export const cooperativeOptions = (reference, regionId) => {
  const home = reference.pathOf(regionId);
  return referenceOptions(reference, reference.cooperatives)
    .map((option) => {
      const { villageId } = reference.find(option.value);
      const nearness = reference.pathOf(villageId).filter((region) => home.includes(region)).length;
      return { ...option, note: reference.nameOf(villageId), nearness };
    })
    .sort((first, second) => second.nearness - first.nearness);
};
