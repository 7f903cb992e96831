import { byKey, findRow, findRows } from '../../../../common/queries/rows.js';
import { SAME_PERSON_ACTIONS, STUDENT_COLUMNS } from '../../../../common/rules/imports.js';
import { studentSchema } from '../../../../common/rules/students.js';
import { requireRollCourse } from '../../../../common/writes/checks.js';
import { rowsAmong } from '../../storage/batches.js';
import { likelyAmongRows } from '../likelyRows.js';
import { tryRules } from '../plans/findings.js';
import { findKnownStudents, recordFinder } from './knownStudents.js';
import { changesOf, withChanges } from './recordChanges.js';
import { withoutNewOutsiders, withoutUnseenHolders } from './withinPlaces.js';

const SAMPLE_SIZE = 5;
const POINTING_COLUMNS = STUDENT_COLUMNS.filter(({ list }) => list);

/** Keeps the rows whose village, cooperative and specialties are still in the register, or are about to be. */
const withLiveReferences = async (db, { entries, newItems }, findings) => {
  const live = new Map();
  for (const { column, list } of POINTING_COLUMNS) {
    const ids = entries.map(({ fields }) => fields[column]);
    const stored = await rowsAmong(db, list, 'id', ids, list === 'regions' ? ['id', 'level'] : ['id']);
    const items = [...stored, ...newItems].filter(({ level = 'village' }) => level === 'village');
    live.set(column, byKey(items, 'id'));
  }
  return entries.filter(({ row, fields }) => {
    const gone = POINTING_COLUMNS.find(({ column }) => fields[column] && !live.get(column).has(fields[column]));
    if (gone) findings.fail(row, [{ field: gone.field, code: `missing_${gone.list}` }]);
    return !gone;
  });
};

/** The new items that these records need, with those that they lie in. */
export const itemsNeededBy = (records, newItems) => {
  if (newItems.length === 0) return [];
  const needed = new Set(records.flatMap((fields) => POINTING_COLUMNS.map(({ column }) => fields[column])));
  for (const { id, parentId, villageId } of newItems.toReversed())
    if (needed.has(id)) needed.add(parentId ?? villageId);
  return newItems.filter(({ id }) => needed.has(id));
};

/** Weighing names takes time, so an import does it only when a choice of the user's rests on it. */
const restsOnLikeness = ({ reason, action, id }) =>
  reason === 'likely' || (!reason && !id && SAME_PERSON_ACTIONS.includes(action));

/**
 * Decides who each row is. Gives the `rows`, each `new` with its `fields` or `known` with its record's `id`;
 * `updates`, the new fields by id with the `updatedAt` that they replace; and the `repeats`, each with the earlier row
 * that the user said it is.
 */
export const settlePeople = async (db, plan, findings, { options, isPreview, savedIds }) => {
  const entries = await withoutUnseenHolders(db, await withLiveReferences(db, plan, findings), findings);
  const { verdicts, holders } = await findKnownStudents(db, entries, findings, savedIds);
  const unknown = entries.filter(({ row }) => !verdicts.get(row)?.record);
  const likely = isPreview || options.choices.some(restsOnLikeness) ? await likelyAmongRows(db, unknown) : [];
  const likeness = byKey(likely, 'row');
  const isSaidToBeSame = (row) => SAME_PERSON_ACTIONS.includes(findings.choiceFor(row, ['likely']).action);
  const findRecord = await recordFinder(
    db,
    likely.flatMap(({ match }) => match.id ?? []),
  );
  const fieldsRead = plan.layout.columns.map(({ field }) => field);
  const [rows, repeats, updates] = [[], [], new Map()];
  const compare = (entry, record, by) =>
    changesOf(entry, { ...record, ...updates.get(record.id) }, by === 'recordId', fieldsRead);

  const settleKnown = (entry, { record, by }, alsoReasons = []) => {
    const { row } = entry;
    // Whatever differs from an earlier try is a colleague's correction.
    const changes = by === 'earlierTry' ? [] : compare(entry, record, by);
    const reason = changes.length > 0 ? 'differs' : 'registered';
    if (by !== 'earlierTry' && findings.skips(row, [reason])) return;
    const { action } = findings.choiceFor(row, [...alsoReasons, reason]);
    const applied = changes.filter(({ fills }) => action === 'update' || (action === 'fill' && fills));
    if (applied.length > 0) {
      const current = { ...record, ...updates.get(record.id) };
      const context = { today: plan.today, storedBirthDate: current.birthDate };
      const { values, fieldCodes = {} } = tryRules(studentSchema, withChanges(current, applied), context);
      const faults = STUDENT_COLUMNS.flatMap(({ column, field }) =>
        fieldCodes[column] ? { field, code: fieldCodes[column] } : [],
      );
      const holder = holders.get(values?.nationalId);
      if (holder && holder.id !== record.id) faults.push({ field: 'nationalId', code: 'id_held', match: holder });
      if (faults.length > 0) return findings.fail(row, faults);
      updates.set(record.id, { ...values, updatedAt: record.updatedAt });
    }
    rows.push({
      row,
      outcome: 'known',
      reason,
      id: record.id,
      match: record,
      changes,
      action: applied.length > 0 ? action : 'same',
    });
  };

  const settleRow = (entry) => {
    const { row, fields } = entry;
    const { record, by, fault, overruled } = verdicts.get(row) ?? {};
    if (fault) return findings.fail(row, [{ ...fault, match: record, changes: record && compare(entry, record) }]);
    if (by) return settleKnown(entry, { record, by }, overruled ? [overruled] : []);

    const { match } = likeness.get(row) ?? {};
    const like = findRecord(match?.id);
    if (like && isSaidToBeSame(row)) return settleKnown(entry, { record: like }, ['likely']);
    if (match && isSaidToBeSame(row)) return repeats.push({ row, match });
    const reason = match ? 'likely' : 'new';
    if (!findings.skips(row, [reason]))
      rows.push({ row, outcome: 'new', reason, fields, match, changes: like && compare(entry, like) });
  };

  entries.forEach(settleRow);
  return { rows, repeats, updates, likely };
};

/** The course chosen, or else the one that the file names, while that one can still take students. */
const courseFor = async (db, plan, { courseId }) => {
  if (courseId !== undefined) return courseId && requireRollCourse(db, courseId);
  return plan.courseId && findRow(db, 'courses', { id: plan.courseId, archivedAt: null });
};

const seatsIn = async (db, { id: courseId, capacity }, rows) => {
  const enrolled = byKey(await findRows(db, 'enrollments', { courseId }), 'studentId');
  const knownIds = [...new Set(rows.flatMap(({ id }) => id ?? []))].filter((id) => !enrolled.has(id));
  const needed = rows.filter(({ outcome }) => outcome === 'new').length + knownIds.length;
  return { courseId, knownIds, needed, free: capacity - enrolled.size };
};

/** Holds a plan against the register as it is now. A preview shows the outcome, and an import saves it. */
export const settleStudents = async (db, plan, findings, request) => {
  const { likely, repeats, ...people } = await settlePeople(db, plan, findings, request);
  for (const { row } of repeats) findings.leaveOut(row, 'repeat');
  const course = await courseFor(db, plan, request.options);
  if (!course) people.rows = await withoutNewOutsiders(db, people.rows, findings);
  const seats = course && (await seatsIn(db, course, people.rows));
  const newcomers = people.rows.filter(({ outcome }) => outcome === 'new');
  people.items = itemsNeededBy([...newcomers.map(({ fields }) => fields), ...people.updates.values()], plan.newItems);
  const isFromFile = plan.courseId && request.options.courseId === undefined;
  return {
    ...people,
    seats,
    fileNotices: isFromFile
      ? [{ code: course ? 'course_from_file' : 'course_gone', values: { title: course?.title } }]
      : [],
    summary: {
      created: newcomers.length,
      updated: people.updates.size,
      enrolled: seats?.needed ?? 0,
      newItems: people.items.length,
      courseId: course?.id ?? null,
      courseTitle: course?.title ?? null,
    },
    preview: {
      freeSeats: seats?.free ?? null,
      sample: newcomers.slice(0, SAMPLE_SIZE).map(({ row, fields }) => ({ row, ...fields })),
      likely,
    },
  };
};
