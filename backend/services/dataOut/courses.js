import { byKey } from '../../../common/queries/rows.js';
import { sessionsCounted } from '../../../common/rules/completion.js';
import { COURSE_KINDS, courseStatus, hasCrowd } from '../../../common/rules/courses.js';
import { asOwnId, choiceColumn, COURSE_ID, flagColumn, placeColumns } from './columns.js';

/** What a participation repeats of its course, so that one table is enough for a pivot. */
export const courseColumns = (selection) => {
  const { t, reference } = selection;
  return [
    { name: 'title', width: 32, of: ({ course }) => course.title },
    choiceColumn(selection, {
      name: 'kind',
      values: COURSE_KINDS,
      group: 'courseKind',
      width: 16,
      of: ({ course }) => course.kind,
    }),
    {
      name: 'specialty',
      meaning: t('dataOut.meaning.courseSpecialty'),
      width: 28,
      of: ({ course }) => reference.nameOf(course.specialtyId),
    },
    { name: 'project', width: 28, of: ({ course }) => reference.nameOf(course.projectId) },
    ...placeColumns(selection, 'course', ({ course }) => course.villageId),
    { name: 'startDate', type: 'date', of: ({ course }) => course.startDate },
    { name: 'endDate', type: 'date', of: ({ course }) => course.endDate },
    flagColumn('imported', ({ course }) => course.importedSessions !== null),
    { name: 'sessions', type: 'number', of: ({ course }) => sessionsCounted(course) },
  ];
};

export const courses = {
  columns: (selection) => [
    asOwnId(COURSE_ID, selection),
    ...courseColumns(selection),
    { name: 'sessionCount', type: 'number', of: ({ course }) => course.sessionCount },
    choiceColumn(selection, {
      name: 'status',
      values: ['planned', 'active', 'finished', 'archived'],
      group: 'courseStatus',
      of: ({ course }) => courseStatus(course, selection.terms.today),
    }),
    { name: 'funder', width: 28, of: ({ course }) => selection.reference.find(course.projectId)?.funder },
    { name: 'leadTeacher', personal: true, width: 28, of: ({ lead }) => lead?.name },
    { name: 'capacity', type: 'number', of: ({ course }) => course.capacity },
    { name: 'enrolledCount', type: 'number', of: ({ roll }) => roll?.count ?? 0 },
    ...['headCountFemale', 'headCountMale'].map((name) => ({
      name,
      title: selection.t(`history.field.${name}`),
      meaning: selection.t('dataOut.meaning.headCount'),
      type: 'number',
      of: ({ course }) => (hasCrowd(course) ? course[name] : null),
    })),
  ],

  async *pages({ db, courses: selected }) {
    const rolls = db.selectFrom('enrollments').select(({ fn }) => ['courseId', fn.countAll().as('count')]);
    const leads = db.selectFrom('courseStaff').innerJoin('teachers', 'teachers.id', 'teacherId');
    const rollOf = byKey(await rolls.groupBy('courseId').execute(), 'courseId');
    const leadOf = byKey(
      await leads.select(['courseId', 'name']).where('courseStaff.role', '=', 'lead').execute(),
      'courseId',
    );
    yield [...selected.values()].map((course) => ({
      course,
      roll: rollOf.get(course.id),
      lead: leadOf.get(course.id),
    }));
  },
};
