import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../../../../dev/apiClient.js';
import { day } from '../../../../../dev/records.js';

/** Changes a record at the office. */
export const amend = async ({ admin }, url, change) =>
  bodyOf(admin.put(url, { ...(await bodyOf(admin.get(url))), ...change }));

// Each of these opens a form on what the phone shows, and gives the function that saves it as the screen would.

/** Saves `{ studentId: status }`. Null leaves a row unmarked. */
export const openRollCall = async (phone, course, { sessionDate = day(), ...more } = {}) => {
  const { items } = await phone.read('/courses/:id/attendance', { id: course.id, sessionDate });
  const rowFor = ([studentId, status]) => {
    const shown = status && items.find((mark) => mark.studentId === studentId);
    const seen = shown?.marked ? { status: shown.status } : undefined;
    return { studentId, status: status ?? 'absent', marked: Boolean(status), updatedAt: shown?.updatedAt, seen };
  };
  return (statuses) =>
    phone.save('saveAttendance', {
      courseId: course.id,
      sessionDate,
      records: Object.entries(statuses).map(rowFor),
      ...more,
    });
};

export const openStudent = async (phone, { id }, kind = 'updateStudent') => {
  const seen = await phone.read('/students/:id', { id });
  return (change) => phone.save(kind, { id, updatedAt: seen.updatedAt, seen, ...change });
};

export const openEvaluation = async (phone, course, teacherId = course.leadTeacherId) => {
  const { items } = await phone.read('/courses/:id/evaluations', { id: course.id });
  const seen = items.find((item) => item.teacherId === teacherId) ?? null;
  return (change) =>
    phone.save('saveEvaluation', { courseId: course.id, teacherId, updatedAt: seen?.updatedAt, seen, ...change });
};

export const takeAttendance = async (phone, course, statuses, more) =>
  (await openRollCall(phone, course, more))(statuses);

export const editStudent = async (phone, student, change) => (await openStudent(phone, student))(change);

export const deleteStudent = async (phone, student) => (await openStudent(phone, student, 'deleteStudent'))();

export const evaluate = async (phone, course, change) =>
  (await openEvaluation(phone, course, change.teacherId))(change);

/** Merges `other` into `kept` at the office, whose values win. */
export const mergeInto = async ({ admin }, kept, other) => {
  const url = `/duplicates/${kept.id}/${other.id}`;
  const { version, clashes } = await bodyOf(admin.get(url));
  const choices = Object.fromEntries(clashes.map(({ key }) => [key, 'kept']));
  await bodyOf(admin.post(`${url}/merge`, { version, choices }));
};

export const admitWalkIn = async (phone, course, fields) => {
  const { id = randomUUID() } = fields;
  await phone.saveAll([
    ['createStudent', { ...fields, id }],
    ['enrollStudents', { courseId: course.id, studentIds: [id] }],
    ['saveAttendance', { courseId: course.id, sessionDate: day(), records: [{ studentId: id, status: 'present' }] }],
  ]);
  return id;
};

const ROUTES = { Course: '/courses/:id', HeadCount: '/courses/:id', Teacher: '/teachers/:id' };

/** Edits or deletes a course or a teacher, as the phone shows it. */
export const changeRecord = async (phone, kind, { id }, change) => {
  const seen = await phone.read(ROUTES[kind.replace(/^[a-z]+/, '')], { id });
  return phone.save(kind, { id, updatedAt: seen.updatedAt, seen, ...change });
};

export const rollOf = async (phone, { id }) => (await phone.read('/courses/:id/enrollments', { id })).items;

export const unenroll = async (phone, course, { id }) =>
  phone.save('unenrollStudent', { seen: (await rollOf(phone, course)).find(({ studentId }) => studentId === id) });

export const deleteSession = async (phone, { id }, date = day()) => {
  const { items } = await phone.read('/courses/:id/sessions', { id });
  return phone.save('deleteSession', { courseId: id, seen: items.find(({ sessionDate }) => sessionDate === date) });
};

/** Saves `{ studentId: { scoreBefore, scoreAfter } }`. */
export const enterScores = async (phone, course, scores) => {
  const scored = (await rollOf(phone, course)).filter(({ studentId }) => scores[studentId]);
  const records = scored.map((seen) => ({ studentId: seen.studentId, ...scores[seen.studentId], seen }));
  return phone.save('saveScores', { courseId: course.id, records });
};
