import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../../../../dev/apiClient.js';
import { day } from '../../../../../dev/records.js';

/** Changes a record at the office. */
export const amend = async ({ admin }, url, change) =>
  bodyOf(admin.put(url, { ...(await bodyOf(admin.get(url))), ...change }));

/** Saves `{ studentId: status }` as the screen would, with the versions that the phone shows. Null leaves a row unmarked. */
export const takeAttendance = async (phone, course, statuses, { sessionDate = day(), ...more } = {}) => {
  const { items } = await phone.read('/courses/:id/attendance', { id: course.id, sessionDate });
  const records = Object.entries(statuses).map(([studentId, status]) => ({
    studentId,
    status: status ?? 'absent',
    marked: Boolean(status),
    updatedAt: status && items.find((mark) => mark.studentId === studentId)?.updatedAt,
  }));
  return phone.save('saveAttendance', { courseId: course.id, sessionDate, records, ...more });
};

export const editStudent = async (phone, { id }, change) =>
  phone.save('updateStudent', { ...(await phone.read('/students/:id', { id })), ...change });

export const admitWalkIn = async (phone, course, fields) => {
  const { id = randomUUID() } = fields;
  await phone.saveAll([
    ['createStudent', { ...fields, id }],
    ['enrollStudents', { courseId: course.id, studentIds: [id] }],
    ['saveAttendance', { courseId: course.id, sessionDate: day(), records: [{ studentId: id, status: 'present' }] }],
  ]);
  return id;
};
