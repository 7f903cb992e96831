import { findRow } from '../queries/rows.js';
import { presentDocument, survivorsOf } from '../queries/students.js';
import { documentVersion } from '../rules/documents.js';
import { found, Refusal } from '../rules/refusal.js';
import { DOCUMENT_KINDS } from '../rules/students.js';

/** Records a `file` that is already stored, as `{ fileKey, mimeType, sizeBytes }`, in place of any that the slot held. */
export const saveDocument = {
  method: 'post',
  path: '/students/:id/documents/:kind',
  status: 201,
  access: 'edit',
  takesFile: true,

  async check({ db }, { id, kind, file, replaces }) {
    found(DOCUMENT_KINDS.includes(kind));
    const student = found(await findRow(db, 'students', { id: (await survivorsOf(db, [id]))(id) }));
    const stored = await findRow(db, 'documents', { studentId: student.id, kind });
    if (replaces && replaces !== documentVersion(stored))
      throw new Refusal(409, 'updated_elsewhere', { current: stored ? presentDocument(stored) : null });
    return { id: student.id, kind, file };
  },

  async apply(tx, { id: studentId, kind, file }) {
    const values = { ...file, uploadedAt: tx.now };
    if (await tx.updateIfThere('documents', { studentId, kind }, values)) return;
    await tx.insert('documents', [{ studentId, kind, id: tx.newId(), ...values }]);
  },

  answer: async ({ db }, { id, kind }) => presentDocument(await findRow(db, 'documents', { studentId: id, kind })),
};

export const deleteDocument = {
  method: 'delete',
  path: '/students/:id/documents/:kind',
  status: 204,
  access: 'edit',

  async check({ db }, { id, kind }) {
    found(await findRow(db, 'documents', { studentId: id, kind }));
    return { id, kind };
  },

  apply: (tx, { id, kind }) => tx.remove('documents', { studentId: id, kind }),
};
