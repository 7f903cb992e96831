import { findRow } from '../../../common/queries/rows.js';
import { DOCUMENT_EXTENSIONS } from '../../../common/rules/documents.js';
import { found, Refusal } from '../../../common/rules/refusal.js';
import { openFile } from '../storage/fileStore.js';

/** Gives a slot's record with a `handle` on its file, or that file's `fault`. An empty slot gives nothing. */
export const openDocument = async (site, slot, tried) => {
  const record = await findRow(site.reader, 'documents', slot);
  if (!record) return;
  if (record.fileKey === tried?.fileKey) return tried;
  const opened = { ...record, ...(await openFile(site, record)) };
  // It may have been replaced since its record was read.
  return opened.handle ? opened : openDocument(site, slot, opened);
};

export const documentFile = async (site, { id, kind }, { t }) => {
  const { fullName } = found(await findRow(site.reader, 'students', { id }));
  const { handle, fault, mimeType, sizeBytes } = found(await openDocument(site, { studentId: id, kind }));
  if (fault) throw new Refusal(404, `file_${fault}`);
  return {
    nameParts: [t(`documentKind.${kind}`), fullName],
    extension: DOCUMENT_EXTENSIONS[mimeType],
    body: handle.createReadStream(),
    size: sizeBytes,
    about: { studentId: id, rowKey: `${id}/${kind}`, values: { kind } },
  };
};
