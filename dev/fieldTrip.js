// The work that dev/freezeDevice.js leaves on a phone.
import {
  admitWalkIn,
  amend,
  changeRecord,
  deleteSession,
  deleteStudent,
  editStudent,
  enterScores,
  evaluate,
  takeAttendance,
  unenroll,
} from '../mobile/services/offline/__tests__/support/work.js';
import { bodyOf } from './apiClient.js';
import { endedCourse } from './endedCourse.js';
import { day } from './records.js';
import { attachDocument, attachToCourse, jpegOfSize } from './sampleFiles.js';

const keepPhoto = async (phone, kind, input) => {
  const [id, bytes] = [crypto.randomUUID(), jpegOfSize()];
  await phone.keepFile({ kind, input: { id, mimeType: 'image/jpeg', sizeBytes: bytes.length, ...input } }, bytes);
  return { id, base64: bytes.toString('base64') };
};

const photograph = (phone, { id }) => keepPhoto(phone, 'saveDocument', { studentId: id, kind: 'undertaking' });

const firstOf = async (phone, route, params = {}) => (await phone.read(route, params)).items[0];

/** Gives the phone an ended course, with a photo that was sent, and a photo and an edit that are held. */
const prepareEndedCourse = async (office, phone) => {
  const { admin, make } = office;
  const [lead, spare] = [await make.teacher(), await make.teacher()];
  const marks = { 'Hawa Kane': 'ppp', 'Oumar Sy': 'ppp', 'Salma Diop': 'ppa', 'Yero Ba': 'aaa' };
  const course = await endedCourse(make, marks, { leadTeacherId: lead.id });
  const [hawa, oumar] = course.students;
  await bodyOf(admin.put(`/courses/${course.id}/evaluations/${lead.id}`, { score: 3 }));
  await bodyOf(attachToCourse(admin, course));
  await phone.sync();

  phone.network = 'down';
  await photograph(phone, hawa);
  await photograph(phone, oumar);
  await changeRecord(phone, 'updateTeacher', lead, { phone: '30000001' });
  await bodyOf(attachDocument(admin, oumar, 'undertaking'));
  await amend(office, `/teachers/${lead.id}`, { phone: '30000002' });
  await phone.reconnect();
  await phone.sendFiles();
  return { course, spare };
};

/** Leaves the phone with students' and rolls' writes in every state, and drafts. Gives the routes that show them. */
const takeRolls = async (office, phone) => {
  const { admin, make } = office;
  const [students, lead, assistant] = [await make.students(8), await make.teacher(), await make.teacher()];
  const [awa, binta, coumba, dado, ...leavers] = students;
  const staff = { leadTeacherId: lead.id, assistantIds: [assistant.id] };
  const course = await make.course({ students, capacity: 20, ...staff });
  const mark = (days, statuses, more) => takeAttendance(phone, course, statuses, { sessionDate: day(days), ...more });
  const walkIn = async (fields) => ({ id: await admitWalkIn(phone, course, await make.studentFields(fields)) });
  const erase = (student) => deleteStudent(phone, student);
  const score = ({ id }, value) => evaluate(phone, course, { teacherId: id, score: value });

  // Sent, and pulled since.
  await phone.sync();
  await walkIn({ fullName: 'Khadija Sow' });
  await editStudent(phone, awa, { phone: '20000001' });
  await mark(-3, { [awa.id]: 'present', [binta.id]: 'absent', [coumba.id]: null });
  await score(lead, 2);
  await erase(leavers[0]);
  await phone.sync();

  // Held.
  phone.network = 'down';
  await walkIn({ fullName: 'مريم بنت سيدي', nationalId: '7001' });
  await editStudent(phone, binta, { fullName: 'Binta Ba' });
  await mark(-2, { [awa.id]: 'present', [binta.id]: 'present', [coumba.id]: 'present' });
  await score(assistant, 5);
  await erase(leavers[1]);
  await amend(office, `/students/${binta.id}`, { nationalId: '7001' });
  await amend(office, `/students/${leavers[1].id}`, { phone: '20000002' });
  await make.session(course, day(-2), [awa, binta], ['absent', 'excused']);
  await bodyOf(admin.put(`/courses/${course.id}/evaluations/${assistant.id}`, { score: 1 }));
  await phone.reconnect();

  // Sent, and not pulled. The reply to the last is lost.
  const newcomer = await walkIn({ fullName: 'Salif Ndiaye', gender: 'male' });
  await editStudent(phone, coumba, { phone: '20000003' });
  await score(lead, 3);
  await erase(leavers[2]);
  phone.network = 'replyLost';
  await editStudent(phone, dado, { fullName: 'Dado Lô', phone: '20000004' });

  // Pending, and mostly made on top of the above or of each other.
  phone.network = 'down';
  const latest = await walkIn({ fullName: 'Aminata Wane', birthDate: '1988' });
  await editStudent(phone, latest, { phone: '20000005' });
  await editStudent(phone, coumba, { nationalId: '7002' });
  await editStudent(phone, dado, { phone: null });
  await mark(0, { [newcomer.id]: 'excused', [latest.id]: 'absent' }, { dateFromClock: true });
  await mark(-1, { [awa.id]: 'absent', [binta.id]: null, [leavers[3].id]: 'present' });
  await mark(-1, { [awa.id]: 'present', [binta.id]: 'excused' });
  await mark(-3, { [awa.id]: 'excused', [coumba.id]: 'present' });
  await score(lead, 4);
  await score(lead, 5);
  await editStudent(phone, leavers[3], { phone: '20000006' });
  await erase(leavers[3]);

  const opened = await phone.read('/students/:id', awa);
  await phone.keepDraft('student:new', { values: { fullName: 'Oumou' }, opened: {}, newId: crypto.randomUUID() });
  await phone.keepDraft(`student:${awa.id}`, { values: { ...opened, phone: '2' }, opened });
  await phone.keepDraft(`sheet:${course.id}`, {
    [day(-4)]: { dateFromClock: false, edits: { [latest.id]: { status: 'present', updatedAt: null } } },
  });
  return ['/students', ...['enrollments', 'attendance', 'evaluations'].map((list) => `/courses/${course.id}/${list}`)];
};

/** A past awareness day in a village, and with a teacher, that the server has not heard of. */
const holdUnplannedCourse = async ({ make }, phone, { municipalityId }) => {
  const { id: villageId } = await phone.save('proposeVillage', { name: 'Thidé', parentId: municipalityId });
  const { id: cooperativeId } = await phone.save('proposeCooperative', { name: 'Bokk Jom', villageId });
  await phone.save('createStudent', await make.studentFields({ fullName: 'Néné Wone', villageId, cooperativeId }));
  const teacher = await phone.save('createTeacher', { name: 'Moussa Gaye', gender: 'male', role: 'teacher' });
  await changeRecord(phone, 'updateTeacher', teacher, { phone: '30000003' });
  const fields = { kind: 'awareness', endDate: day(-1), villageId, leadTeacherId: teacher.id };
  const course = await phone.save('createCourse', await make.courseFields(fields));
  await changeRecord(phone, 'updateCourse', course, { title: 'Protéger les frayères', plannedSessions: 2 });
  await changeRecord(phone, 'saveHeadCount', course, { headCountFemale: 40, headCountMale: 9 });
  return ['/regions', '/cooperatives', `/courses/${course.id}`];
};

/** Corrects the ended course and its papers. Gives the `files` that then wait, by their route. */
const tidyEndedCourse = async (phone, course) => {
  const [hawa, , salma, yero] = course.students;
  const { id } = course;
  await enterScores(phone, course, { [hawa.id]: { scoreBefore: 40, scoreAfter: 75 } });
  await deleteSession(phone, course, day(-18));
  await unenroll(phone, course, yero);
  await phone.save('deleteEvaluation', { seen: await firstOf(phone, '/courses/:id/evaluations', { id }) });
  await phone.save('deleteAttachment', { seen: await firstOf(phone, '/courses/:id/attachments', { id }) });
  await phone.save('deleteDocument', { seen: (await phone.read('/students/:id', hawa)).documents[0] });
  const page = await photograph(phone, salma);
  const sheet = await keepPhoto(phone, 'addAttachment', { courseId: id, kind: 'signedSheet', sessionDate: day(-20) });
  await phone.keepDraft(`scores:${id}`, { [salma.id]: { scoreAfter: '6', seen: { scoreAfter: null } } });
  await phone.keepDraft(`enroll:${id}`, { [yero.id]: await firstOf(phone, '/students', { search: yero.fullName }) });
  return {
    [`/students/${salma.id}/documents/undertaking`]: page.base64,
    [`/courses/${id}/attachments/${sheet.id}`]: sheet.base64,
  };
};

/** Makes two visits and two handovers, and corrects one of each and deletes the other. */
const followUp = async ({ admin }, phone, course) => {
  const { items, questions } = await bodyOf(admin.get('/reference'));
  const income = questions.find(({ about }) => about === 'followUp');
  const [hawa, oumar, salma] = course.students;
  const visit = { outcome: 'interviewed', applying: true, answers: { [income.id]: income.choices[0].id } };
  for (const [name, route, fields, change] of [
    ['FollowUp', '/follow-ups', { ...visit, visitDate: day() }, { note: 'Manque de matériel.' }],
    ['Handover', '/handovers', { itemId: items[0].id, handedOn: day() }, { quantity: 3 }],
  ]) {
    for (const [{ id: studentId }, then] of [
      [hawa, 'update'],
      [oumar, 'delete'],
    ]) {
      await phone.save(`create${name}`, { studentId, courseId: course.id, ...fields });
      const seen = await firstOf(phone, route, { studentId });
      await phone.save(then + name, { id: seen.id, updatedAt: seen.updatedAt, seen, ...(then === 'update' && change) });
    }
  }
  await editStudent(phone, hawa, { answers: { [questions.find(({ type }) => type === 'number').id]: 7 } });

  const due = { studentId: salma.id, courseId: course.id, fullName: salma.fullName };
  const byStudent = { [salma.id]: { [course.id]: { due, visit } } };
  await phone.keepDraft(`visits:${salma.villageId}`, { visitDate: day(), byStudent });
  await phone.keepDraft(`handOverTo:${course.id}`, { [hawa.id]: false, [salma.id]: true });
  return ['/follow-ups', '/handovers'].map((route) => `${route}?courseId=${course.id}`);
};

/** Leaves the phone offline with a write of every kind. Gives the `routes` that will show them, and its waiting `files`. */
export const goOnFieldTrip = async (office, phone) => {
  const cancelled = await office.make.course();
  const { course, spare } = await prepareEndedCourse(office, phone);
  const routes = await takeRolls(office, phone);
  routes.push(...(await holdUnplannedCourse(office, phone, course)), ...(await followUp(office, phone, course)));
  const files = await tidyEndedCourse(phone, course);
  await changeRecord(phone, 'deleteTeacher', spare);
  await changeRecord(phone, 'deleteCourse', cancelled);
  const lists = ['enrollments', 'sessions', 'evaluations', 'attachments'].map(
    (list) => `/courses/${course.id}/${list}`,
  );
  return { routes: [...routes, ...lists, '/teachers'], files };
};
