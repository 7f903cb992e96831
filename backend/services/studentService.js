import { presentStudent } from '../../common/queries/students.js';
import { checkAndApply } from '../../common/writes/index.js';
import { createStudent, deleteStudent, updateStudent } from '../../common/writes/students.js';
import { claimId } from './writes/tombstones.js';

const saveStudent = async (tx, write, input, known) => {
  await checkAndApply(tx, write, input, known);
  return presentStudent({ presentCount: 0, absentCount: 0, excusedCount: 0, ...tx.changes.at(-1).after });
};

export const registerStudent = async (tx, input) =>
  saveStudent(tx, createStudent, { ...input, id: await claimId(tx, 'students', input) }, { isNewId: true });

export const editStudent = (tx, id, input) => saveStudent(tx, updateStudent, { ...input, id });

export const eraseStudent = async (tx, id, updatedAt) => {
  await checkAndApply(tx, deleteStudent, { id, updatedAt });
};
