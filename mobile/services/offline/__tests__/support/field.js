import { backendPerTest } from '../../../../../backend/__tests__/support/backend.js';
import { startSignIn } from '../../../../../backend/services/accounts/signIns.js';
import { COPIED_TABLES, rowKeyOf } from '../../../../../common/schema/tables.js';
import { bodyOf } from '../../../../../dev/apiClient.js';
import { backUp } from '../../../../../dev/backUp.js';
import { day } from '../../../../../dev/records.js';
import { createPhone } from './phone.js';

export * from './work.js';
export { backUp, bodyOf, day };

const byKey = (table, rows) => Object.fromEntries(rows.map((row) => [rowKeyOf(table, row), row]));

/** The phone holds exactly the server's rows, with nothing applied on top. */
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
      backUp: () => backUp(field),
    });
  });
  return field;
};
