import { findRow } from '../../../common/queries/rows.js';
import { DOCUMENT_EXTENSIONS } from '../../../common/rules/documents.js';
import { found, Refusal } from '../../../common/rules/refusal.js';
import { openFile } from '../storage/fileStore.js';

export const attachmentFile = async (site, { courseId, attachmentId: id }, { t }) => {
  const { title } = found(await findRow(site.reader, 'courses', { id: courseId }));
  const attachment = found(await findRow(site.reader, 'attachments', { id, courseId }));
  const { kind, sessionDate, mimeType, sizeBytes } = attachment;
  const { handle, fault } = await openFile(site, attachment);
  if (fault) throw new Refusal(404, `file_${fault}`);
  return {
    nameParts: [t(`attachmentKind.${kind}`), title, sessionDate ?? ''],
    extension: DOCUMENT_EXTENSIONS[mimeType],
    body: handle.createReadStream(),
    size: sizeBytes,
    about: { courseId, rowKey: id, values: { kind, sessionDate } },
  };
};
