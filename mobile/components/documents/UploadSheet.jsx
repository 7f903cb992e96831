import { useSync } from '../../stores/syncStore';
import { Button, confirm, Notice, ProgressBar, Sheet, Text, useLanguage } from '../ui';
import RoomNotice, { usePhotosThatFit } from './RoomNotice';
import UploadFault from './UploadFault';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline', file: 'document-attach-outline' };

// Asks where a file is to come from, under any `children`, then shows it being sent. Closing it does not stop that.
const UploadSheet = ({ title, upload, hasRecovered, onClose, children }) => {
  const { choose, cancel, keep, picking, progress, fault } = upload;
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  const photosThatFit = usePhotosThatFit(upload.isSaving);
  const discard = async () =>
    (await confirm({ ...t('files.discard'), confirmLabel: t('actions.discard'), danger: true })) && onClose();

  if (progress !== null) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text>{t('documents.sending')}</Text>
        <ProgressBar value={progress} label={t('documents.sending')} />
        {keep && (
          <Button
            variant="outline"
            icon="time-outline"
            label={t('files.keep')}
            loading={upload.isKeeping}
            onPress={keep}
          />
        )}
        <Button variant="outline" label={t('actions.cancel')} disabled={progress === 1} onPress={cancel} />
      </Sheet>
    );
  }

  if (fault?.retry) {
    return (
      <Sheet title={title} onClose={discard}>
        <UploadFault upload={upload} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={hasRecovered ? discard : onClose}>
      {children}
      {!isOnline && !fault && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('errors.no_connection')}
          message={keep && t('files.canKeep')}
        />
      )}
      <RoomNotice count={photosThatFit} />
      <UploadFault upload={upload} />
      {hasRecovered && !fault && (
        <Button icon="checkmark" label={t('documents.source.recovered')} onPress={() => choose('recovered')} />
      )}
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <Button
          key={source}
          variant={fault?.error.denied && source === 'file' ? 'primary' : 'outline'}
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
