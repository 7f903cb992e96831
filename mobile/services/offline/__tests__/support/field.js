import { backendPerTest } from '../../../../../backend/__tests__/support/backend.js';
import { startSignIn } from '../../../../../backend/services/accounts/signIns.js';
import { presentUser } from '../../../../../backend/services/accounts/userQueries.js';
import { findRow } from '../../../../../common/queries/rows.js';
import { COPIED_TABLES, rowKeyOf } from '../../../../../common/schema/tables.js';
import { bodyOf } from '../../../../../dev/apiClient.js';
import { backUp } from '../../../../../dev/backUp.js';
import { day } from '../../../../../dev/records.js';
import { createPhone } from './phone.js';
import { rowsHeldBy } from './sight.js';

export * from './work.js';
export { backUp, bodyOf, day };

const byKey = (table, rows) => Object.fromEntries(rows.map((row) => [rowKeyOf(table, row), row]));

/** The phone holds exactly the server's rows that its user sees, with nothing applied on top. */
export const expectSameAsServer = async ({ site }, phone) => {
  const open = site.db.selectFrom('courses').select('id').where('archivedAt', 'is', null).where('dormant', '=', 0);
  const stored = {};
  for (const table in COPIED_TABLES) {
    const all = site.db.selectFrom(table).selectAll();
    stored[table] = await (table === 'attendance' ? all.where('courseId', 'in', open) : all).execute();
  }
  const user = presentUser(await findRow(site.db, 'users', { email: phone.session.user.email }));
  for (const [table, rows] of Object.entries(rowsHeldBy(user, stored))) {
    const { serverOnly = [] } = COPIED_TABLES[table];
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
