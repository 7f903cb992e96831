import { countRows, findRow } from '../queries/rows.js';
import { found, invalidField, Refusal } from '../rules/refusal.js';

/** Refuses a field that points at a record which is not there. `ids` is one id, a list, or null. */
export const requireExisting = async (db, table, field, ids) => {
  const wanted = [ids ?? []].flat();
  if (wanted.length > 0 && (await countRows(db, table, { id: wanted })) < wanted.length) {
    throw invalidField(field, `missing_${table}`);
  }
};

export const requireVillage = async (db, villageId) => {
  const region = await findRow(db, 'regions', { id: villageId });
  if (!region) throw invalidField('villageId', 'missing_regions');
  if (region.level !== 'village') throw invalidField('villageId', 'not_a_village');
  return region;
};

/** Gives the course's row, unless it is archived and so read-only. */
export const requireOpenCourse = async (db, id) => {
  const course = found(await findRow(db, 'courses', { id }));
  if (course.archivedAt) throw new Refusal(409, 'course_archived');
  return course;
};
