import { findRow } from '../../../common/queries/rows.js';
import { presentDocument, survivorsOf } from '../../../common/queries/students.js';
import { DOCUMENT_EXTENSIONS } from '../../../common/rules/documents.js';
import { found, Refusal } from '../../../common/rules/refusal.js';
import { DOCUMENT_KINDS } from '../../../common/rules/students.js';
import { openFile } from '../storage/fileStore.js';

/** Records a file that is already stored, in place of any that the slot held. */
export const recordDocument = async (tx, { id, kind }, file) => {
  found(DOCUMENT_KINDS.includes(kind));
  const student = found(await findRow(tx.db, 'students', { id: (await survivorsOf(tx.db, [id]))(id) }));
  const slot = { studentId: student.id, kind };
  const [previous, values] = [await findRow(tx.db, 'documents', slot), { ...file, uploadedAt: tx.now }];
  if (previous) await tx.update('documents', previous, values);
  else await tx.insert('documents', [{ ...slot, id: tx.newId(), ...values }]);
  return presentDocument(await findRow(tx.db, 'documents', slot));
};

export const deleteDocument = async (tx, { id, kind }) => {
  found((await tx.remove('documents', { studentId: id, kind }))[0]);
};

/** Gives a slot's record with a `handle` on its file, unless that is lost. An empty slot gives nothing. */
export const openDocument = async (site, slot, triedKey) => {
  const record = await findRow(site.reader, 'documents', slot);
  if (!record || record.fileKey === triedKey) return record;
  const handle = await openFile(site, record.fileKey);
  // It may have been replaced since its record was read.
  return handle ? { ...record, handle } : openDocument(site, slot, record.fileKey);
};

export const documentFile = async (site, { id, kind }, { t }) => {
  const { fullName } = found(await findRow(site.reader, 'students', { id }));
  const { handle, mimeType, sizeBytes } = found(await openDocument(site, { studentId: id, kind }));
  if (!handle) throw new Refusal(404, 'file_lost');
  return {
    nameParts: [t(`documentKind.${kind}`), fullName],
    extension: DOCUMENT_EXTENSIONS[mimeType],
    body: handle.createReadStream(),
    size: sizeBytes,
    about: { studentId: id, rowKey: `${id}/${kind}`, values: { kind } },
  };
};
