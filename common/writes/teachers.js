import { findRow } from '../queries/rows.js';
import { getTeacher } from '../queries/teachers.js';
import { toColumns } from '../records/columns.js';
import { teachers } from '../records/teachers.js';
import { validate } from '../rules/fields.js';
import { requireVersion } from '../rules/refusal.js';
import { teacherSchema } from '../rules/teachers.js';
import { pointerRules, requireAll, requireUnused } from './checks.js';

const checkTeacher = async (db, input) => {
  const teacher = validate(teacherSchema, input);
  await requireAll(db, ...pointerRules('teachers', teacher));
  return { ...teacher, id: input.id };
};

const savedTeacher = ({ db, now }, { id }) => getTeacher(db, { id }, now);

export const createTeacher = {
  method: 'post',
  path: '/teachers',
  status: 201,
  access: 'edit',
  creates: 'teachers',
  schema: teacherSchema,
  check: ({ db }, input) => checkTeacher(db, input),

  async apply(tx, { id, ...teacher }) {
    if (await findRow(tx.db, 'teachers', { id })) return;
    await tx.insert('teachers', [{ id, ...toColumns(teachers, teacher), updatedAt: tx.now }]);
  },

  answer: savedTeacher,
};

export const updateTeacher = {
  method: 'put',
  path: '/teachers/:id',
  status: 200,
  access: 'edit',
  schema: teacherSchema,

  async check(tx, input) {
    const current = await savedTeacher(tx, input);
    requireVersion(current, input.updatedAt);
    return { ...(await checkTeacher(tx.db, { ...current, ...input })), updatedAt: input.updatedAt };
  },

  apply: (tx, { id, ...teacher }) => tx.updateIfThere('teachers', { id }, toColumns(teachers, teacher)),
  answer: savedTeacher,
};

export const deleteTeacher = {
  method: 'delete',
  path: '/teachers/:id',
  status: 204,
  access: 'edit',
  check: ({ db }, { id }) => requireUnused(db, 'teachers', id),
  apply: (tx, { id }) => tx.remove('teachers', { id }),
};
