import { attachments, attendance, certificates, courses, courseStaff, enrollments, evaluations } from './courses.js';
import { indicators } from './indicators.js';
import { followUps, handovers } from './outcomes.js';
import { listMerges, REFERENCE_LISTS } from './reference.js';
import { documents, merges, students } from './students.js';
import { teachers } from './teachers.js';

/**
 * The register's tables, which devices copy, in the order that the change feed sends them. A description holds:
 * - `key`: the columns that identify a row, and `nameField`: the field by which people know it
 * - `fields`: what users say of it. History, merging and spreadsheets go through these.
 * - `automatic`: columns that are set for it and shown, and `internal`: those that are not shown
 * - `searchKeys`: columns folded from its fields
 * - `serverOnly`: columns that are never sent, and are null on a device
 * - `seen`: `byAll`, or `byPlace`. Otherwise a user limited to places sees a row only if they see each student and course
 *   that it points at, or just the one in its field `seenWith`. If it points at neither, they see no row.
 * - `aliases`: the `table` whose `id` is that of a record merged away, and whose `field` names the one kept
 *
 * A field may hold:
 * - `rule`: its yup rule, if the record's form has it. Otherwise `type` says when it is a boolean, array or object.
 * - `personal`: it tells who someone is. A figures-only viewer's queries lack it, unless it is needed `inFigures`.
 * - `sensitive`: it never reaches a viewer. scope/sensitive.js empties it by its name, which no other column may have.
 * - `about`: it holds the answers to a programme's questions. answers.js says how.
 * - `mentionsIds`: its JSON may hold the ids of any records, which are then "in use"
 * - `partOf`: another field, without which it means nothing
 * - `pointsAt`: the table whose id, or list of ids, it holds. That record is then "in use", unless `onDelete` is
 *   `cascade` (this row goes with it) or `keep`. With no index on the field, rows are `foundThrough` another table.
 */
export const RECORDS = {
  settings: { key: ['id'], seen: 'byAll', fields: { value: {} }, automatic: ['id'] },
  ...REFERENCE_LISTS,
  listMerges,
  indicators,
  teachers,
  courses,
  courseStaff,
  evaluations,
  attachments,
  students,
  merges,
  documents,
  certificates,
  enrollments,
  followUps,
  handovers,
  attendance,
};

/** Every field that points at a record, with its `table`, its name as `field`, and whether it `isList`. */
export const POINTERS = Object.entries(RECORDS).flatMap(([table, { fields }]) =>
  Object.entries(fields)
    .filter(([, { pointsAt }]) => pointsAt)
    .map(([field, facts]) => ({ ...facts, table, field, isList: (facts.type ?? facts.rule?.type) === 'array' })),
);
