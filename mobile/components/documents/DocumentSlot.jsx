import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { useUnsent } from '../../hooks/useUnsent';
import { forgetRecoveredPhoto, useRecoveredPhoto } from '../../stores/photoStore';
import { refresh } from '../../stores/register';
import { ActionRow, Button, Icon, IconButton, Notice, notify, useLanguage } from '../ui';
import OutdatedUploadSheet from './OutdatedUploadSheet';
import PreviewSheet from './PreviewSheet';
import UploadSheet from './UploadSheet';
import { documentDeletion, documentUrl, useDocumentUpload } from './useDocumentUpload';

// One document of a student. A viewer learns only whether it exists.
const DocumentSlot = ({ studentId, kind, stored }) => {
  const { t, format } = useLanguage();
  const mayEdit = useCan('edit');
  const url = documentUrl({ studentId, kind });
  const isWaiting = useUnsent().file(stored?.id) && Boolean(stored);
  const hasRecovered = useRecoveredPhoto(({ slot }) => slot === url);
  const [sheet, setSheet] = useState(hasRecovered ? 'upload' : null);
  const title = t(`documentKind.${kind}`);
  const upload = useDocumentUpload({ studentId, kind, stored, isWaiting }, ({ isKept }) => {
    closeSheet();
    notify.success(t(isKept ? 'files.kept' : 'documents.saved'));
  });
  const openUpload = () => {
    upload.begin();
    setSheet('upload');
    // A colleague may just have filled this slot, which is better learnt before a file is sent than after.
    refresh();
  };
  const closeSheet = () => {
    setSheet(null);
    upload.forgetFault();
    if (hasRecovered) forgetRecoveredPhoto();
  };

  const status = isWaiting ? (
    <Icon name="time-outline" size={22} tone="warning" />
  ) : (
    <Icon name={stored ? 'checkmark-circle' : 'document-outline'} size={22} tone={stored ? 'success' : 'quiet'} />
  );
  if (!mayEdit)
    return <ActionRow start={status} title={title} note={t(stored ? 'documents.onFile' : 'documents.missing')} />;

  const sending = upload.progress !== null && { note: t('documents.sending'), onPress: openUpload };
  const filled = stored && {
    note: format.parts(
      isWaiting ? t('files.waiting') : format.date(stored.uploadedAt),
      format.fileSize(stored.sizeBytes),
    ),
    onPress: () => setSheet('preview'),
    end: <Icon name="eye-outline" size={24} tone="primary" />,
    controls: <IconButton icon="swap-horizontal-outline" label={t(`documents.replace.${kind}`)} onPress={openUpload} />,
  };
  const empty = {
    note: t('documents.missing'),
    controls: (
      <Button
        variant="text"
        icon="cloud-upload-outline"
        label={t('documents.attach')}
        aria-label={t(`documents.upload.${kind}`)}
        onPress={openUpload}
      />
    ),
  };

  const isUploading = sheet === 'upload' || Boolean(upload.fault);

  return (
    <>
      <ActionRow start={status} title={title} {...(sending || filled || empty)} />
      {isUploading && upload.isOutdated && (
        <OutdatedUploadSheet kind={kind} url={url} stored={stored} onGoOn={upload.replaceAnyway} onClose={closeSheet} />
      )}
      {isUploading && !upload.isOutdated && (
        <UploadSheet
          title={t(`documents.${stored ? 'replace' : 'upload'}.${kind}`)}
          upload={upload}
          hasRecovered={hasRecovered}
          onClose={closeSheet}
        >
          {stored && <Notice tone="warning" message={t('documents.replaceWarning')} />}
        </UploadSheet>
      )}
      {sheet === 'preview' && stored && (
        <PreviewSheet
          title={title}
          url={url}
          stored={stored}
          deletion={documentDeletion(t, kind)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default DocumentSlot;
