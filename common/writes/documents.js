import { findRow } from '../queries/rows.js';
import { findSurvivor, presentDocument } from '../queries/students.js';
import { documentVersion, FILE_FACTS } from '../rules/documents.js';
import { newRecordSchema, validate } from '../rules/fields.js';
import { found, Refusal } from '../rules/refusal.js';
import { DOCUMENT_KINDS } from '../rules/students.js';
import { pick } from './edits.js';

// Each file has an `id` of its own, so a device can name the one that its user has `seen` before the server has it.

const changedElsewhere = (stored) =>
  new Refusal(409, 'updated_elsewhere', { current: stored ? presentDocument(stored) : null });

/** Records a file that is already stored, in place of any that the slot held. */
export const saveDocument = {
  method: 'post',
  path: '/students/:studentId/documents/:kind',
  status: 201,
  access: 'edit',
  takesFile: true,
  queued: {
    does: 'edit',
    table: 'documents',
    fields: FILE_FACTS,
    asRow: ({ studentId, kind }) => ({ studentId, kind }),
    clean: (_tx, input) => ({
      ...pick(input, ['studentId', 'kind', 'insteadOf', ...FILE_FACTS]),
      seen: pick(input.seen, ['id']),
    }),
  },

  async check({ db }, { studentId, kind, replaces, seen, insteadOf, ...file }) {
    found(DOCUMENT_KINDS.includes(kind));
    const { id } = validate(newRecordSchema, file);
    const slot = { studentId: found(await findSurvivor(db, studentId)).id, kind };
    const stored = await findRow(db, 'documents', slot);
    const isUnseen = seen && stored && ![seen.id, id, insteadOf].flat().includes(stored.id);
    if (isUnseen || (replaces && replaces !== documentVersion(stored))) throw changedElsewhere(stored);
    return { ...file, ...slot, id };
  },

  async apply(tx, { studentId, kind, id, fileKey = null, mimeType, sizeBytes }) {
    const student = await findSurvivor(tx.db, studentId);
    if (!student) return;
    const slot = { studentId: student.id, kind };
    const values = { id: id ?? tx.newId(), fileKey, mimeType, sizeBytes, uploadedAt: tx.now };
    if (!(await tx.updateIfThere('documents', slot, values))) await tx.insert('documents', [{ ...slot, ...values }]);
  },

  answer: async ({ db }, { studentId, kind }) => presentDocument(await findRow(db, 'documents', { studentId, kind })),
};

export const deleteDocument = {
  method: 'delete',
  path: '/students/:studentId/documents/:kind',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'documents',
    doneCode: 'not_found',
    undoneBy: 'saveDocument',
    clean: (_tx, { seen: { studentId, kind, id } }) => ({ studentId, kind, seen: { id } }),
  },

  async check({ db }, { studentId, kind, seen }) {
    const slot = { studentId: seen?.id ? found(await findSurvivor(db, studentId)).id : studentId, kind };
    const stored = found(await findRow(db, 'documents', slot));
    if (seen?.id && seen.id !== stored.id) throw changedElsewhere(stored);
    return slot;
  },

  apply: (tx, { studentId, kind }) => tx.remove('documents', { studentId, kind }),
};
