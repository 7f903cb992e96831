import { Button, describeError, Notice, useLanguage } from '../ui';

// Why a file of `useFileUpload` wasn't saved, and how to avoid losing it.
const UploadFault = ({ upload: { fault, keep, isKeeping } }) => {
  const { t } = useLanguage();
  if (!fault) return null;
  const { error, retry } = fault;

  return (
    <>
      <Notice
        tone="danger"
        title={describeError(error)}
        message={error.denied && t('documents.fileInstead')}
        action={retry && { label: t('actions.retry'), onPress: retry }}
      />
      {retry && keep && error.code !== 'device_storage' && (
        <Button icon="time-outline" label={t('files.keep')} loading={isKeeping} onPress={keep} />
      )}
    </>
  );
};

export default UploadFault;
