import pLimit from 'p-limit';
import { completionTerms } from '../../../common/queries/settings.js';
import { getCourse } from '../../../common/queries/courses.js';
import { listEnrollments } from '../../../common/queries/enrollments.js';
import { getReference } from '../../../common/queries/reference.js';
import { byKey } from '../../../common/queries/rows.js';
import { indexReference } from '../../../common/rules/reference.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { everywhere, scopeOf } from '../../../common/scope/within.js';
import { wordingOf } from '../downloads/wording.js';
import { readBriefly } from '../readers/pool.js';
import { rollSections } from './courseRoll.js';
import { courseSummary } from './courseSummary.js';
import { renderOnLetterhead } from './letterhead.js';

// Students times sessions, such as 500 by 200. Typesetting cannot be interrupted, and its memory grows with each.
const MAX_GRID_CELLS = 100_000;

const NO_ROLL_SECTIONS = { grid: null, roll: null, scores: null };

const readNamelessRoll = (db, id) =>
  db
    .selectFrom('enrollments')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .selectAll('enrollments')
    .select(['gender', 'birthDate'])
    .where('courseId', '=', id)
    .execute();

/** The sessions' `dates`, and each student's marks as a text of initials, which is far lighter than a list. */
const readMarks = async (db, courseId, roll) => {
  const marks = db.selectFrom('attendance').where('courseId', '=', courseId).select('sessionDate');
  const dates = (await marks.distinct().orderBy('sessionDate').execute()).map(({ sessionDate }) => sessionDate);
  const marksOf = new Map();
  for (const { studentId } of roll) {
    const own = byKey(await marks.select('status').where('studentId', '=', studentId).execute(), 'sessionDate');
    marksOf.set(studentId, dates.map((date) => (own.get(date)?.status ?? 'notRecorded')[0]).join(''));
  }
  return { dates, marksOf };
};

const readReportRecords = async (db, { id, language }, now) => {
  const course = await getCourse(db, { id }, now);
  if (course.enrolledCount * course.sessionCount > MAX_GRID_CELLS) throw new Refusal(409, 'report_too_large');
  return {
    course,
    roll: scopeOf(db)?.figuresOnly ? await readNamelessRoll(db, id) : (await listEnrollments(db, { id })).items,
    reference: indexReference(await getReference(db), language),
    terms: await completionTerms(db, now),
  };
};

/** All that a course's report says, in words. */
export const readCourseReport = async (db, asked, { now }) => {
  const [records, wording] = [await readReportRecords(db, asked, now), wordingOf(asked.language)];
  const summary = courseSummary(records, wording);
  if (scopeOf(db)?.figuresOnly) return { ...summary, ...NO_ROLL_SECTIONS };
  // Whoever sees a course sees all of its marks.
  const marks = await readMarks(everywhere(db), asked.id, records.roll);
  return { ...summary, ...rollSections({ ...records, ...marks }, wording) };
};

// They are typeset one by one, so reading several at once would only start more workers.
const inTurn = pLimit(1);

export const courseReport = async (site, { id }, wording) => {
  const data = await inTurn(readBriefly, site, readCourseReport, { id, language: wording.language });
  return {
    nameParts: [data.kicker, data.title],
    extension: 'pdf',
    body: await renderOnLetterhead(site.reader, 'courseReport', wording, data),
    about: { courseId: id },
  };
};
