import { listSessions, readMarks } from '../queries/attendance.js';
import { byKey, findRow, findRows, hasRows } from '../queries/rows.js';
import { todayOf } from '../queries/settings.js';
import { survivorsOf } from '../queries/students.js';
import {
  markConflicts,
  markReplaces,
  MARKS,
  sessionDateFault,
  rollCallSchema,
  strongerMark,
} from '../rules/attendance.js';
import { validate } from '../rules/fields.js';
import { found, invalidField, Refusal } from '../rules/refusal.js';
import { requireOpenCourse, requireRollCourse } from './checks.js';
import { recountMarks } from './counters.js';
import { pick, requireNoMore } from './edits.js';
import { ENROLL_AGAIN } from './enrollments.js';

const byStudent = (rows) => byKey(rows, 'studentId');
const studentsIn = (rows) => rows.map((row) => row.studentId);

/** Gives a function from a row of the roll call to the enrolled student that it marks, or undefined. */
const enrolledIdFinder = async (db, courseId, records) => {
  const survivorOf = await survivorsOf(db, studentsIn(records));
  const roll = byStudent(
    await db.selectFrom('enrollments').select('studentId').where('courseId', '=', courseId).execute(),
  );
  return (row) => roll.get(survivorOf(row.studentId))?.studentId;
};

/** The date that a roll call opens on at that instant. */
const usualDate = async (db, { courseId }, instant) => {
  const [today, course] = [await todayOf(db, instant), await findRow(db, 'courses', { id: courseId })];
  return course?.endDate < today ? course.endDate : today;
};

/** Sends devices the marks that they dropped when a course was archived or fell dormant. Only the server can. */
export const resendMarks = async (tx, courseId) => {
  await tx.derive('courses', { id: courseId }, { dormant: 0 });
  // With the roll, so that a device applies again the writes that it has queued for it.
  for (const table of ['enrollments', 'attendance']) await tx.derive(table, { courseId }, {});
};

export const saveAttendance = {
  method: 'put',
  path: '/courses/:courseId/attendance',
  status: 200,
  access: 'edit',
  queued: {
    does: 'edit',
    table: 'attendance',
    rows: 'records',
    fields: ['status', 'marked'],
    goesWith: ({ courseId, studentId, sessionDate }) => [
      ['enrollments', { courseId, studentId }],
      ['attendance', { courseId, sessionDate }],
    ],
    isBlank: (row) => !row.marked,
    isBeyondCopy: (db, { courseId }) => hasRows(db, 'courses', { id: courseId, dormant: 1 }),
    either: strongerMark,
    date: { field: 'sessionDate', usual: usualDate },
    remedies: ENROLL_AGAIN,
  },
  schema: rollCallSchema,

  async check({ db, now }, { courseId, ...input }, known) {
    const course = await requireRollCourse(db, courseId);
    const { sessionDate, records } = validate(rollCallSchema, input);
    const dateFault = sessionDateFault(course, sessionDate, await todayOf(db, now));
    if (dateFault) throw invalidField('sessionDate', dateFault);

    const enrolledId = await enrolledIdFinder(db, courseId, records);
    const stored = byStudent(await readMarks(db, { courseId, sessionDate }));
    const rows = records.flatMap((row) => {
      const current = stored.get(enrolledId(row)) ?? null;
      if (!enrolledId(row)) return { studentId: row.studentId, code: 'not_enrolled', current };
      if (known.isCopy && course.dormant) return [];
      return markConflicts(row, current) ? { studentId: row.studentId, code: 'updated_elsewhere', current } : [];
    });
    if (rows.length > 0) throw new Refusal(409, rows[0].code, { rows });
    return { courseId, sessionDate, records };
  },

  async apply(tx, { courseId, sessionDate, records }, known) {
    const course = await findRow(tx.db, 'courses', { id: courseId, archivedAt: null });
    // A device has no marks for an archived or a dormant course, so it could not count them again.
    if (!course || (course.dormant && !known)) return;
    if (course.dormant) await resendMarks(tx, courseId);
    const enrolledId = await enrolledIdFinder(tx.db, courseId, records);
    const stored = byStudent(await findRows(tx.db, 'attendance', { courseId, sessionDate }));

    // A roll call taken before a merge can hold two rows for one person.
    const strongest = new Map();
    for (const row of records.filter(enrolledId))
      strongest.set(enrolledId(row), strongerMark(strongest.get(enrolledId(row)) ?? row, row));

    const [added, replaced] = [[], []];
    for (const [studentId, row] of strongest) {
      const mark = { studentId, status: row.status, marked: Number(row.marked) };
      if (!stored.has(studentId)) added.push({ courseId, sessionDate, id: tx.newId(), ...mark, updatedAt: tx.now });
      else if (markReplaces(row, stored.get(studentId))) replaced.push(mark);
    }
    for (const status of new Set(replaced.map((mark) => mark.status))) {
      const studentId = studentsIn(replaced.filter((mark) => mark.status === status));
      await tx.updateAll('attendance', { courseId, sessionDate, studentId }, { status, marked: 1 });
    }
    await tx.insert('attendance', added);
    const touched = studentsIn([...added, ...replaced]);
    if (touched.length > 0) await recountMarks(tx, courseId, touched);
  },

  /** The stored mark for each row sent, in order, under the `studentId` that was sent even if it has since been merged. */
  async answer({ db }, { courseId, sessionDate, records }) {
    const survivorOf = await survivorsOf(db, studentsIn(records));
    const stored = byStudent(await readMarks(db, { courseId, sessionDate }));
    return { items: records.map(({ studentId }) => ({ ...stored.get(survivorOf(studentId)), studentId })) };
  },
};

export const deleteSession = {
  method: 'delete',
  path: '/courses/:courseId/attendance',
  status: 204,
  access: 'edit',
  // To a queue, a session is the record of attendance that names no student.
  queued: {
    does: 'delete',
    table: 'attendance',
    doneCode: 'not_found',
    undoneBy: 'saveAttendance',
    clean: (_tx, { courseId, seen }) => ({ courseId, sessionDate: seen.sessionDate, attached: pick(seen, MARKS) }),
  },
  schema: rollCallSchema.pick(['sessionDate']),

  async check({ db }, { courseId, attached, ...input }, known) {
    const course = await requireOpenCourse(db, courseId);
    const session = { courseId, ...validate(deleteSession.schema, input) };
    if (known.isCopy && course.dormant) return session;
    const { items } = await listSessions(db, { id: courseId });
    const current = found(items.find(({ sessionDate }) => sessionDate === session.sessionDate));
    requireNoMore(current, pick(current, MARKS), attached);
    return session;
  },

  async apply(tx, { courseId, sessionDate }) {
    const marks = await tx.remove('attendance', { courseId, sessionDate });
    if (marks.length > 0) await recountMarks(tx, courseId, studentsIn(marks));
  },
};
