import { findRow } from '../../../common/queries/rows.js';
import { DOCUMENT_EXTENSIONS } from '../../../common/rules/documents.js';
import { found, Refusal } from '../../../common/rules/refusal.js';
import { saveDocument } from '../../../common/writes/documents.js';
import { openFile } from '../storage/fileStore.js';
import { performWrite } from '../writes/runWrite.js';

export const recordDocument = (tx, input, file) => performWrite(tx, saveDocument, { ...input, file });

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
