import { sql } from 'kysely';
import { whereAll } from '../../../common/queries/conditions.js';
import { MARKS } from '../../../common/rules/attendance.js';
import { completionIsSettled, hasCompleted } from '../../../common/rules/completion.js';
import { ageOn } from '../../../common/rules/dates.js';
import { choiceColumn, COURSE_ID, flagColumn, STUDENT_ID } from './columns.js';
import { courseColumns } from './courses.js';
import { FULL_NAME, genderColumn, homeColumns } from './people.js';
import { pagesByCourse } from './selection.js';

// A merge can leave someone with two certificates of one course. Either will do.
const ofCertificate = (column) => sql`(select max(${sql.ref(column)}) from certificates
  where certificates.studentId = enrollments.studentId and certificates.courseId = enrollments.courseId
  and revokedAt is null)`;

export const participations = {
  columns: (selection) => [
    STUDENT_ID,
    COURSE_ID,
    FULL_NAME,
    genderColumn(selection),
    { name: 'ageAtStart', type: 'number', of: ({ course, person }) => ageOn(course.startDate, person.birthDate) },
    ...homeColumns(selection),
    ...courseColumns(selection),
    { name: 'daysPresent', type: 'number', of: ({ row }) => row.presentCount },
    flagColumn('completed', ({ course, row }) =>
      completionIsSettled(course, selection.terms) ? hasCompleted(course, row, selection.terms) : null,
    ),
    ...['scoreBefore', 'scoreAfter'].map((name) => ({
      name,
      title: selection.t(`history.field.${name}`),
      meaning: selection.t('dataOut.meaning.score'),
      type: 'decimal',
      of: ({ row }) => row[name],
    })),
    flagColumn('certificate', ({ row }) => row.certifiedAt !== null),
    { name: 'certificateCode', personal: true, width: 22, of: ({ row }) => row.certificateCode },
  ],

  pages: (selection) =>
    pagesByCourse(
      selection,
      selection.onRolls
        .selectFrom('enrollments')
        .select(['courseId', 'studentId', 'presentCount', 'scoreBefore', 'scoreAfter'])
        .select(ofCertificate('issuedAt').as('certifiedAt'))
        .$if(selection.withNames, (query) => query.select(ofCertificate('code').as('certificateCode')))
        .orderBy('courseId')
        .orderBy('studentId'),
    ),
};

export const marks = {
  columns: (selection) => [
    STUDENT_ID,
    COURSE_ID,
    { name: 'sessionDate', type: 'date', of: ({ row }) => row.sessionDate },
    choiceColumn(selection, {
      name: 'status',
      title: selection.t('field.attendance'),
      meaning: selection.t('dataOut.meaning.mark'),
      values: MARKS,
      group: 'mark',
      of: ({ row }) => row.status,
    }),
  ],

  pages(selection) {
    const { onRolls, from, to } = selection;
    const inPeriod = whereAll(onRolls.selectFrom('attendance'), [
      from && sql`sessionDate >= ${from}`,
      to && sql`sessionDate <= ${to}`,
    ]);
    return pagesByCourse(
      selection,
      inPeriod
        .select(['courseId', 'studentId', 'sessionDate', 'status'])
        .orderBy('courseId')
        .orderBy('studentId')
        .orderBy('sessionDate'),
      ({ capacity, sessionCount }) => capacity * sessionCount,
    );
  },
};
