import { useState } from 'react';
import { useFileUpload } from './useFileUpload';

export const documentUrl = ({ studentId, kind }) => `/students/${studentId}/documents/${kind}`;

/** What `useFileUpload` needs to fill a slot, in place of the document with the id `seenId` and no other. */
export const documentTarget = ({ studentId, kind }, seenId) => ({
  write: ['saveDocument', { studentId, kind, seen: { id: seenId } }],
  slot: documentUrl({ studentId, kind }),
});

/** What `PreviewSheet` needs to delete a document. */
export const documentDeletion = (t, kind) => ({
  kind: 'deleteDocument',
  label: t(`documents.delete.${kind}`),
  title: t(`documents.deleteQuestion.${kind}`),
  done: t('documents.deleted'),
});

/**
 * `useFileUpload` for one of a student's documents.
 * It replaces only the one that was `stored` at `begin()`. Another makes it `isOutdated`, until `replaceAnyway()`.
 */
export const useDocumentUpload = ({ stored, isWaiting, ...slot }, onSaved) => {
  const upload = useFileUpload(onSaved);
  const [seenId, setSeenId] = useState(stored?.id);
  const isRefused = upload.fault?.error.code === 'updated_elsewhere';
  // The server can't be asked to replace a file that it doesn't have yet.
  const replacing = (id) => ({
    ...documentTarget(slot, id),
    path: `/students/${slot.studentId}`,
    keepsAtOnce: isWaiting,
  });

  return {
    ...upload,
    choose: (source) => upload.choose(source, replacing(seenId)),
    isOutdated: !upload.isSaving && (isRefused || seenId !== stored?.id),
    begin: () => setSeenId(stored?.id),
    replaceAnyway() {
      setSeenId(stored?.id);
      if (isRefused) upload.sendAgainTo(replacing(stored?.id));
    },
  };
};
