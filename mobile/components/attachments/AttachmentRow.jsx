import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import PreviewSheet from '../documents/PreviewSheet';
import UnsentBadge from '../sync/UnsentBadge';
import { ActionRow, useLanguage } from '../ui';

const ICONS = { signedSheet: 'reader-outline', photo: 'image-outline' };

// One attachment of a course. A viewer learns only that it exists.
const AttachmentRow = ({ attachment, isWaiting, mayChange }) => {
  const { t, format } = useLanguage();
  const mayOpen = useCan('edit');
  const [isViewing, setViewing] = useState(false);
  const { id, courseId, kind, sessionDate, uploadedAt, sizeBytes } = attachment;
  const title = t(`attachmentKind.${kind}`);
  const when = sessionDate
    ? t('attachments.ofSession', { date: format.date(sessionDate) })
    : t('attachments.addedOn', { date: format.date(uploadedAt) });

  return (
    <>
      <ActionRow
        icon={ICONS[kind] ?? 'document-outline'}
        title={title}
        note={format.parts(when, isWaiting ? t('files.waiting') : format.fileSize(sizeBytes))}
        end={isWaiting && <UnsentBadge iconOnly />}
        onPress={mayOpen ? () => setViewing(true) : undefined}
      />
      {isViewing && (
        <PreviewSheet
          title={title}
          url={`/courses/${courseId}/attachments/${id}`}
          stored={attachment}
          deletion={mayChange && { kind: 'deleteAttachment', ...t('attachments.delete') }}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
};

export default AttachmentRow;
