import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { forgetRecoveredPhoto, useRecoveredPhoto } from '../../stores/photoStore';
import { ActionRow, Button, Icon, IconButton, notify, useLanguage } from '../ui';
import PreviewSheet from './PreviewSheet';
import UploadSheet from './UploadSheet';
import { useDocumentUpload } from './useDocumentUpload';

// One document of a student, on the screen at `path`. A viewer learns only whether it exists.
const DocumentSlot = ({ kind, url, path, stored }) => {
  const { t, format } = useLanguage();
  const mayEdit = useCan('edit');
  const hasRecovered = useRecoveredPhoto(({ slot }) => slot === url);
  const [sheet, setSheet] = useState(hasRecovered ? 'upload' : null);
  const title = t(`documentKind.${kind}`);
  const upload = useDocumentUpload({ url, path, stored }, () => {
    closeSheet();
    notify.success(t('documents.saved'));
  });
  const openUpload = () => {
    upload.begin();
    setSheet('upload');
  };
  const closeSheet = () => {
    setSheet(null);
    upload.forgetFault();
    if (hasRecovered) forgetRecoveredPhoto();
  };

  const status = (
    <Icon name={stored ? 'checkmark-circle' : 'document-outline'} size={22} tone={stored ? 'success' : 'quiet'} />
  );
  if (!mayEdit)
    return <ActionRow start={status} title={title} note={t(stored ? 'documents.onFile' : 'documents.missing')} />;

  const sending = upload.progress !== null && { note: t('documents.sending'), onPress: openUpload };
  const filled = stored && {
    note: format.parts(format.date(stored.uploadedAt), format.fileSize(stored.sizeBytes)),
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

  return (
    <>
      <ActionRow start={status} title={title} {...(sending || filled || empty)} />
      {(sheet === 'upload' || upload.fault) && (
        <UploadSheet
          kind={kind}
          url={url}
          stored={stored}
          upload={upload}
          hasRecovered={hasRecovered}
          onClose={closeSheet}
        />
      )}
      {sheet === 'preview' && stored && <PreviewSheet title={title} url={url} stored={stored} onClose={closeSheet} />}
    </>
  );
};

export default DocumentSlot;
