import { useEffect } from 'react';
import { refresh } from '../../stores/register';
import { useSync } from '../../stores/syncStore';
import { Button, describeError, Notice, ProgressBar, Sheet, Text, useLanguage } from '../ui';
import OutdatedUploadSheet from './OutdatedUploadSheet';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline', file: 'document-attach-outline' };

// Asks where a document is to come from, then shows it being sent. Closing it does not stop that.
const UploadSheet = ({ kind, url, stored, upload, hasRecovered, onClose }) => {
  const { choose, cancel, picking, progress, fault } = upload;
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  const title = t(`documents.${stored ? 'replace' : 'upload'}.${kind}`);

  // A colleague may just have filled this slot, which is better learnt before a file is sent than after.
  useEffect(() => {
    refresh();
  }, []);

  if (progress !== null) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text>{t('documents.sending')}</Text>
        <ProgressBar value={progress} label={t('documents.sending')} />
        <Button variant="outline" label={t('actions.cancel')} disabled={progress === 1} onPress={cancel} />
      </Sheet>
    );
  }

  if (upload.isOutdated) {
    return (
      <OutdatedUploadSheet kind={kind} url={url} stored={stored} onGoOn={upload.replaceAnyway} onClose={onClose} />
    );
  }

  const isDenied = fault?.error.denied;
  return (
    <Sheet title={title} onClose={onClose}>
      {stored && <Notice tone="warning" message={t('documents.replaceWarning')} />}
      {!isOnline && !fault && <Notice tone="warning" icon="cloud-offline-outline" title={t('errors.no_connection')} />}
      {fault && (
        <Notice
          tone="danger"
          title={describeError(fault.error)}
          message={isDenied && t('documents.fileInstead')}
          action={fault.retry && { label: t('actions.retry'), onPress: fault.retry }}
        />
      )}
      {hasRecovered && (
        <Button icon="checkmark" label={t('documents.source.recovered')} onPress={() => choose('recovered')} />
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
