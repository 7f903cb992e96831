import { sql } from 'kysely';
import { givenFilters, hasWords, whereAll } from '../../../common/queries/conditions.js';
import { countRows, findRow, pageOf, sorted } from '../../../common/queries/rows.js';
import { found } from '../../../common/rules/refusal.js';

const SORTS = {
  name: 'nameKey',
  email: 'email',
  role: 'role',
  status: sql`case when active = 1 then mustChangePassword else 2 end`,
};

export const presentUser = ({
  id,
  authId,
  name,
  email,
  role,
  regionIds,
  figuresOnly,
  active,
  mustChangePassword,
  createdAt,
  updatedAt,
}) => ({
  id,
  authId,
  name,
  email,
  role,
  regionIds: JSON.parse(regionIds ?? '[]'),
  figuresOnly: Boolean(figuresOnly),
  active: Boolean(active),
  mustChangePassword: Boolean(mustChangePassword),
  createdAt,
  updatedAt,
});

export const findActiveUser = (db, email) => findRow(db, 'users', { email, active: 1 });

export const requireUser = async (db, id) => found(await findRow(db, 'users', { id }));

export const countAdministrators = (db) => countRows(db, 'users', { role: 'admin', active: 1 });

export const getUser = async (db, { id }) => presentUser(await requireUser(db, id));

export const listUsers = (db, { role, active, search, ...paging }) => {
  const conditions = [...givenFilters({ role, active }), search && hasWords('nameKey', search)];
  return pageOf(whereAll(db.selectFrom('users'), conditions), paging, async (page) => {
    const inOrder = sorted(page, SORTS, paging).orderBy('active', 'desc').orderBy('nameKey').orderBy('id');
    return (await inOrder.selectAll().execute()).map(presentUser);
  });
};
