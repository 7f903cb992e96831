import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { send } from '../../stores/register';
import { ActionRow, Button, confirm, Icon, IconButton, notify, useAction, useLanguage } from '../ui';
import PreviewSheet from './PreviewSheet';
import UploadSheet from './UploadSheet';

// One document of a student. A viewer learns only whether it exists.
const DocumentSlot = ({ kind, url, stored }) => {
  const { t, format } = useLanguage();
  const mayEdit = useCan('edit');
  const [sheet, setSheet] = useState(null);
  const title = t(`documentKind.${kind}`);
  const closeSheet = () => setSheet(null);
  const startUpload = () => setSheet('upload');

  const [remove, isRemoving] = useAction(async () => {
    const question = { title: t(`documents.deleteQuestion.${kind}`), message: t('documents.deleteWarning') };
    if (!(await confirm({ ...question, confirmLabel: t('actions.delete'), danger: true }))) return;
    await send('delete', url);
    notify.success(t('documents.deleted'));
  });

  const status = (
    <Icon name={stored ? 'checkmark-circle' : 'document-outline'} size={22} tone={stored ? 'success' : 'quiet'} />
  );
  if (!mayEdit)
    return <ActionRow start={status} title={title} note={t(stored ? 'documents.onFile' : 'documents.missing')} />;

  const filled = stored && {
    note: format.parts(format.date(stored.uploadedAt), format.fileSize(stored.sizeBytes)),
    onPress: () => setSheet('preview'),
    controls: (
      <>
        <IconButton icon="swap-horizontal-outline" label={t(`documents.replace.${kind}`)} onPress={startUpload} />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t(`documents.delete.${kind}`)}
          loading={isRemoving}
          onPress={remove}
        />
      </>
    ),
  };
  const empty = {
    note: t('documents.missing'),
    controls: (
      <Button
        variant="text"
        icon="cloud-upload-outline"
        label={t('documents.attach')}
        aria-label={t(`documents.upload.${kind}`)}
        onPress={startUpload}
      />
    ),
  };

  return (
    <>
      <ActionRow start={status} title={title} {...(filled || empty)} />
      {sheet === 'upload' && <UploadSheet kind={kind} url={url} replaces={Boolean(stored)} onClose={closeSheet} />}
      {sheet === 'preview' && stored && <PreviewSheet title={title} url={url} stored={stored} onClose={closeSheet} />}
    </>
  );
};

export default DocumentSlot;
