import { readMarks } from '../../common/queries/attendance.js';
import { byKey } from '../../common/queries/rows.js';
import { survivorsOf } from '../../common/queries/students.js';
import { sheetSchema } from '../../common/rules/attendance.js';
import { validate } from '../../common/rules/fields.js';
import { found } from '../../common/rules/refusal.js';
import { saveAttendance } from '../../common/writes/attendance.js';
import { requireOpenCourse } from '../../common/writes/checks.js';
import { recountMarks } from '../../common/writes/counters.js';
import { checkAndApply } from '../../common/writes/index.js';

const sessionSchema = sheetSchema.pick(['sessionDate']);

/** Gives the stored mark for each row sent, under the `studentId` that was sent even if it has since been merged. */
export const saveSheet = async (tx, courseId, input) => {
  const { sessionDate, records } = await checkAndApply(tx, saveAttendance, { ...input, courseId });
  const survivorOf = await survivorsOf(
    tx.db,
    records.map((row) => row.studentId),
  );
  const stored = byKey(await readMarks(tx.db, { courseId, sessionDate }), 'studentId');
  return { items: records.map(({ studentId }) => ({ ...stored.get(survivorOf(studentId)), studentId })) };
};

export const deleteSession = async (tx, courseId, input) => {
  await requireOpenCourse(tx.db, courseId);
  const marks = await tx.remove('attendance', { courseId, ...validate(sessionSchema, input) });
  found(marks[0]);
  await recountMarks(
    tx,
    courseId,
    marks.map((mark) => mark.studentId),
  );
};
