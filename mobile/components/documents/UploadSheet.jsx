import { useEffect } from 'react';
import { refresh } from '../../stores/register';
import { useSync } from '../../stores/syncStore';
import { Button, describeError, Notice, notify, ProgressBar, Row, Sheet, Text, useLanguage } from '../ui';
import { useDocumentUpload } from './useDocumentUpload';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline', file: 'document-attach-outline' };

// Asks where a document is to come from, then shows it being sent.
const UploadSheet = ({ kind, url, replaces, onClose }) => {
  const { t, format } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  const { choose, picking, progress, fault } = useDocumentUpload(url, () => {
    onClose();
    notify.success(t('documents.saved'));
  });
  const title = t(`documents.${replaces ? 'replace' : 'upload'}.${kind}`);

  // A colleague may just have filled this slot, and their file must not go without the warning.
  useEffect(() => {
    refresh();
  }, []);

  if (progress !== null) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Row spread>
          <Text>{t('documents.sending')}</Text>
          <Text tone="quiet">{format.percent(progress * 100)}</Text>
        </Row>
        <ProgressBar value={progress} label={t('documents.sending')} />
        <Button variant="outline" label={t('actions.cancel')} disabled={progress === 1} onPress={onClose} />
      </Sheet>
    );
  }

  const isDenied = fault?.error.denied;
  return (
    <Sheet title={title} onClose={onClose}>
      {replaces && <Notice tone="warning" message={t('documents.replaceWarning')} />}
      {!isOnline && !fault && <Notice tone="warning" icon="cloud-offline-outline" title={t('errors.no_connection')} />}
      {fault && (
        <Notice
          tone="danger"
          title={describeError(fault.error)}
          message={isDenied && t('documents.fileInstead')}
          action={fault.retry && { label: t('actions.retry'), onPress: fault.retry }}
        />
      )}
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <Button
          key={source}
          variant={isDenied && source === 'file' ? 'primary' : 'outline'}
          icon={icon}
          label={t(`documents.source.${source}`)}
          loading={picking === source}
          onPress={() => choose(source)}
        />
      ))}
      <Text variant="note" tone="quiet" center>
        {t('documents.accepted')}
      </Text>
    </Sheet>
  );
};

export default UploadSheet;
