import { findRows } from '../../../../common/queries/rows.js';
import { allNames, ancestryUnder, levelBelow, LEVELS } from '../../../../common/rules/reference.js';
import { searchKey, uniqueKey } from '../../../../common/rules/text.js';
import { nameKeys } from '../../../../common/records/reference.js';
import { newId } from '../../writes/newId.js';

const SAMPLE_SIZE = 5;
const STRAY_ENDING = /[.,;،*]+$/;

/** The places, each found under its parent by its own name or by a translation of it. */
const createTree = () => {
  const [byId, byOwnName, byAnyName] = [new Map(), new Map(), new Map()];
  const looseKeys = new Set();
  const keyOf = (parentId, name) => `${parentId} ${uniqueKey(name).replace(STRAY_ENDING, '')}`;
  const looseKeyOf = ({ parentId, name }) => `${parentId} ${searchKey(name)}`;
  return {
    byId,
    add(region) {
      byId.set(region.id, region);
      byOwnName.set(keyOf(region.parentId, region.name), region);
      looseKeys.add(looseKeyOf(region));
      for (const name of allNames(region).slice(1)) byAnyName.set(keyOf(region.parentId, name), region);
    },
    hasLookalike: (region) => looseKeys.has(looseKeyOf(region)),
    // Two translations alone do not match: different Arabic names can share one French spelling.
    find: (parentId, names) =>
      byOwnName.get(keyOf(parentId, names.name)) ??
      byAnyName.get(keyOf(parentId, names.name)) ??
      allNames(names)
        .map((name) => byOwnName.get(keyOf(parentId, name)))
        .find(Boolean),
  };
};

const newRegion = (names, parent) => ({
  id: newId(),
  ...names,
  ...nameKeys(names),
  level: levelBelow(parent?.level),
  parentId: parent?.id ?? null,
  ...ancestryUnder(parent),
});

/** Holds a plan against the register as it is now. A preview shows the outcome, and an import saves it. */
export const settlePlaces = async (db, { entries }, findings) => {
  const tree = createTree();
  (await findRows(db, 'regions', {})).forEach(tree.add);
  const [newRegions, rows, reached] = [[], [], new Set()];
  const namesDownTo = (region) => (region ? [...namesDownTo(tree.byId.get(region.parentId)), region.name] : []);

  const follow = ({ row, parentId, places }) => {
    let region = tree.byId.get(parentId);
    if (parentId && !region) return findings.fail(row, [{ field: null, code: 'missing_regions' }]);
    const countBefore = newRegions.length;
    for (const names of places) {
      const known = tree.find(region?.id ?? null, names);
      region = known ?? newRegion(names, region);
      if (known) continue;
      if (tree.hasLookalike(region)) findings.notice('lookalike_places', row);
      tree.add(region);
      newRegions.push(region);
    }
    const path = namesDownTo(region);
    if (newRegions.length > countBefore) rows.push({ row, outcome: 'new', reason: 'new', path });
    else rows.push({ row, outcome: 'known', reason: 'registered', id: region.id, path });
    if (reached.has(region.id)) findings.notice('repeated_rows', row);
    reached.add(region.id);
  };
  entries.forEach(follow);

  const countAt = (level) => newRegions.filter((region) => region.level === level).length;
  const byLevel = Object.fromEntries(LEVELS.map((level) => [level, countAt(level)]));
  const sample = rows
    .filter(({ outcome }) => outcome === 'new')
    .slice(0, SAMPLE_SIZE)
    .map(({ row, path }) => ({ row, path }));
  return { newRegions, rows, summary: { created: newRegions.length, byLevel }, preview: { sample, likely: [] } };
};
