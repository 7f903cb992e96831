import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { backendPerTest } from '../../../../../backend/__tests__/support/backend.js';
import { startSignIn } from '../../../../../backend/services/accounts/signIns.js';
import { withArchive } from '../../../../../backend/services/backups/readArchive.js';
import { restoreArchive } from '../../../../../backend/services/backups/restore.js';
import { archiveChunks } from '../../../../../backend/services/backups/writeArchive.js';
import { COPIED_TABLES, rowKeyOf } from '../../../../../common/schema/tables.js';
import { bodyOf } from '../../../../../dev/apiClient.js';
import { day } from '../../../../../dev/records.js';
import { createPhone } from './phone.js';

export { bodyOf, day };

const byKey = (table, rows) => Object.fromEntries(rows.map((row) => [rowKeyOf(table, row), row]));

/** The phone holds exactly the server's rows, with nothing laid over them. */
export const expectSameAsServer = async ({ site }, phone) => {
  const open = site.db.selectFrom('courses').select('id').where('archivedAt', 'is', null);
  for (const [table, { serverOnly = [] }] of Object.entries(COPIED_TABLES)) {
    const all = site.db.selectFrom(table).selectAll();
    const rows = await (table === 'attendance' ? all.where('courseId', 'in', open) : all).execute();
    const blanks = Object.fromEntries(serverOnly.map((column) => [column, null]));
    expect(byKey(table, phone.rows(table))).toEqual(
      byKey(
        table,
        rows.map((row) => ({ ...row, ...blanks })),
      ),
    );
  }
  expect(phone.rows('coveredRows')).toEqual([]);
  expect(phone.unsent).toEqual([]);
};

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

/** For each test, a backend with a course of two students, `awa` and `binta`, and its `teacher`. */
export const fieldPerTest = () => {
  const field = backendPerTest();

  beforeEach(async () => {
    const { make, site, sessions, admin } = field;
    const [awa, binta] = [await make.student({ fullName: 'Awa Sy' }), await make.student({ fullName: 'Binta Ba' })];
    const teacher = await make.teacher();
    const course = await make.course({ students: [awa, binta], capacity: 3, leadTeacherId: teacher.id });

    Object.assign(field, {
      awa,
      binta,
      teacher,
      course,
      signIn: (role = 'clerk') => startSignIn(site, sessions[role].user),
      /** A clerk's phone with the whole register, left on that network. */
      async phone(network = 'up') {
        const phone = await createPhone(field.url).start(await field.signIn());
        await phone.sync();
        return Object.assign(phone, { network, requests: [], changes: [] });
      },
      async marks(sessionDate = day(), { id } = course) {
        const { items } = await bodyOf(admin.get(`/courses/${id}/attendance`, { sessionDate }));
        return Object.fromEntries(items.map((mark) => [mark.studentId, mark.marked ? mark.status : null]));
      },
      names: async () => (await bodyOf(admin.get('/students'))).items.map((student) => student.fullName),
      /** Gives the function that restores this backup. */
      async backUp() {
        const file = path.join(site.dataDir, 'backup.zip');
        await writeFile(file, archiveChunks(site));
        return () => withArchive(file, (archive) => restoreArchive(site, archive, { replace: true }));
      },
    });
  });
  return field;
};
