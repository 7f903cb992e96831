import { findRow } from '../queries/rows.js';
import { getTeacher } from '../queries/teachers.js';
import { formFields, presenterOf, toColumns } from '../records/columns.js';
import { teachers } from '../records/teachers.js';
import { validate } from '../rules/fields.js';
import { teacherSchema } from '../rules/teachers.js';
import { pointerRules, requireAll, requireUnused } from './checks.js';
import { pick, requireUnchanged } from './edits.js';

const FIELDS = formFields(teachers);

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
  queued: { does: 'create', table: 'teachers' },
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
  queued: { does: 'edit', table: 'teachers' },
  schema: teacherSchema,

  async check(tx, input) {
    const current = await savedTeacher(tx, input);
    requireUnchanged(current, input, FIELDS);
    return { ...(await checkTeacher(tx.db, { ...current, ...input })), updatedAt: input.updatedAt };
  },

  async apply(tx, { id, ...changes }) {
    const stored = await findRow(tx.db, 'teachers', { id });
    if (stored)
      await tx.update('teachers', stored, toColumns(teachers, { ...presenterOf(teachers)(stored), ...changes }));
  },

  answer: savedTeacher,
};

export const deleteTeacher = {
  method: 'delete',
  path: '/teachers/:id',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'teachers',
    doneCode: 'not_found',
    clean: (_tx, { id, updatedAt, seen }) => ({ id, updatedAt, seen: seen && pick(seen, FIELDS) }),
  },

  async check(tx, { id, ...edit }) {
    await requireUnused(tx.db, 'teachers', id);
    if (edit.updatedAt) requireUnchanged(await savedTeacher(tx, { id }), edit, FIELDS);
    return { id };
  },

  apply: (tx, { id }) => tx.remove('teachers', { id }),
};
