import { getCourse } from '../../../common/queries/courses.js';
import { listEnrollments } from '../../../common/queries/enrollments.js';
import { byKey, findRows } from '../../../common/queries/rows.js';
import { getSettings } from '../../../common/queries/settings.js';
import { namesakeNote } from '../../../common/rules/namesakes.js';
import { localName } from '../../../common/rules/reference.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { parseUndertaking, undertakingText } from '../../../common/rules/undertakings.js';
import { renderOnLetterhead } from '../reports/letterhead.js';
import { longDateIn } from './longDate.js';

const TO_FILL_BY_HAND = '.'.repeat(28);

const nameOnPaper = (student, format) => [student.fullName, namesakeNote(student, format)].filter(Boolean).join('\n');

/** What these papers are made from: the course, its roll, and `villageOf(record)`, which names a village. */
export const readCourseRoll = async (db, id, language) => {
  const course = await getCourse(db, { id }, new Date().toISOString());
  const { items: roll } = await listEnrollments(db, { id });
  const villageIds = [course, ...roll].map((record) => record.villageId);
  const villages = byKey(await findRows(db, 'regions', { id: villageIds }), 'id');
  return { course, roll, villageOf: ({ villageId }) => localName(villages.get(villageId), language) };
};

/** The sheet passes from hand to hand, so it prints nobody's phone or national ID. */
export const renderSignInSheet = (db, { course, roll, villageOf }, wording) => {
  const { t, format } = wording;
  const lead = course.staff.find(({ role }) => role === 'lead');
  return renderOnLetterhead(db, 'signInSheet', wording, {
    kicker: t('paper.signInSheet'),
    title: course.title,
    facts: [
      { label: t('field.sessionDate'), value: TO_FILL_BY_HAND, span: 2 },
      { label: t('field.dates'), value: format.dateRange(course.startDate, course.endDate), span: 3 },
      { label: t('field.place'), value: villageOf(course), span: 2 },
      { label: t('field.leadTeacher'), value: lead?.name ?? TO_FILL_BY_HAND, span: 2 },
    ],
    headings: ['paper.number', 'field.fullName', 'field.village', 'field.gender', 'paper.signature'].map((key) =>
      t(key),
    ),
    students: roll.map((student) => [nameOnPaper(student, format), villageOf(student), t(`gender.${student.gender}`)]),
    walkIns: t('paper.walkIns'),
    birthYear: t('field.birthYear'),
    teacherSignature: t('paper.teacherSignature'),
  });
};

/** A line to sign for each of the course's handovers that `match`, in the order of the roll. */
export const renderHandoverList = async (db, { course, roll, villageOf }, wording, match) => {
  const { language, t, format } = wording;
  const handovers = await findRows(db, 'handovers', { ...match, courseId: course.id });
  if (handovers.length === 0) throw new Refusal(409, 'no_handovers');
  const items = byKey(await findRows(db, 'items', { id: [...new Set(handovers.map(({ itemId }) => itemId))] }), 'id');
  const nameOf = (itemId) => localName(items.get(itemId), language);
  const totalOf = (id) => handovers.reduce((total, { itemId, quantity }) => total + (itemId === id ? quantity : 0), 0);

  return renderOnLetterhead(db, 'handoverList', wording, {
    kicker: t('paper.handoverList'),
    title: course.title,
    facts: [
      { label: t('field.dates'), value: format.dateRange(course.startDate, course.endDate) },
      { label: t('field.place'), value: villageOf(course) },
      {
        label: t('paper.inAll'),
        value: [...items.keys()].map((id) => format.parts(nameOf(id), format.number(totalOf(id)))).join('\n'),
      },
    ],
    headings: [
      'paper.number',
      'field.fullName',
      'field.village',
      'field.item',
      'field.quantity',
      'paper.date',
      'paper.signature',
    ].map((key) => t(key)),
    rows: roll.flatMap((student) =>
      handovers
        .filter(({ studentId }) => studentId === student.studentId)
        .map(({ itemId, quantity, handedOn }) => [
          nameOnPaper(student, format),
          villageOf(student),
          nameOf(itemId),
          format.number(quantity),
          format.date(handedOn),
        ]),
    ),
    giverSignature: t('paper.giverSignature'),
  });
};

/** The undertakings of the whole roll, or of the one student named. */
export const renderUndertakings = async (db, { course, roll, villageOf }, wording, { studentId }) => {
  const students = roll.filter((student) => !studentId || student.studentId === studentId);
  if (students.length === 0) throw new Refusal(409, studentId ? 'not_enrolled' : 'nobody_enrolled');

  const { language, t, format } = wording;
  const settings = await getSettings(db);
  const longDate = longDateIn(language);
  return renderOnLetterhead(db, 'undertakings', wording, {
    title: t('documentKind.undertaking'),
    lines: parseUndertaking(undertakingText(language, settings)),
    labels: { fullName: t('field.fullName'), birthDate: t('field.birthDate'), nationalId: t('field.nationalId') },
    boxes: [t('paper.placeAndDate'), t('paper.signature')],
    course: {
      title: course.title,
      place: villageOf(course),
      startDate: longDate(course.startDate),
      endDate: longDate(course.endDate),
      organisationName: settings.organisationName ?? TO_FILL_BY_HAND,
    },
    students: students.map((student) => ({
      fullName: student.fullName,
      birthDate: student.birthYearOnly ? format.birth(student) : longDate(student.birthDate),
      nationalId: student.nationalId ?? TO_FILL_BY_HAND,
      village: villageOf(student),
    })),
  });
};
