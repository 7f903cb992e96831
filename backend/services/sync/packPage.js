import { hasPlaces, packBatch, shortenPlaces, shortIdOf } from '../../../common/schema/packing.js';

const FEWEST_PACKED = 50;

/** By id, the places whose short id is theirs alone, even on a device that still holds a deleted one. */
const unmistakablePlaces = async (db) => {
  const places = await db
    .selectFrom('regions')
    .select(['id', 'level', 'stateId', 'departmentId', 'municipalityId', 'stamp'])
    .execute();
  const deleted = await db.selectFrom('tombstones').select('rowKey as id').where('entity', '=', 'regions').execute();
  const counts = new Map();
  for (const { id } of [...places, ...deleted]) counts.set(shortIdOf(id), (counts.get(shortIdOf(id)) ?? 0) + 1);
  return new Map(places.filter(({ id }) => counts.get(shortIdOf(id)) === 1).map((place) => [place.id, place]));
};

/** Gives a test of whether the feed has sent a place, as it now is, ahead of this batch. */
const sentBefore = ({ table, columns, rows: [first], upTo }) => {
  if (table !== 'regions') return (place) => place.stamp <= upTo;
  const [stamp, id] = ['stamp', 'id'].map((column) => first[columns.indexOf(column)]);
  return (place) => place.stamp < stamp || (place.stamp === stamp && place.id < id);
};

/** Packs the large batches of a page. Each says which stamp its pass goes `upTo`. */
export const packPage = async (db, batches) => {
  const isLarge = (batch) => batch.rows.length >= FEWEST_PACKED;
  const places = batches.filter(isLarge).some(hasPlaces) && (await unmistakablePlaces(db));
  return batches.map((batch) => {
    if (!isLarge(batch)) return batch;
    if (!hasPlaces(batch)) return packBatch(batch);
    const wasSent = sentBefore(batch);
    return packBatch(shortenPlaces(batch, (id) => places.has(id) && wasSent(places.get(id)) && places.get(id)));
  });
};
