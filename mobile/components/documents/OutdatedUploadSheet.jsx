import { useState } from 'react';
import { Button, Notice, Sheet, useLanguage } from '../ui';
import PreviewSheet from './PreviewSheet';

// Stops an upload into a slot that someone else has just changed, and lets the user look before deciding.
const OutdatedUploadSheet = ({ kind, url, stored, onGoOn, onClose }) => {
  const { t } = useLanguage();
  const [isViewing, setViewing] = useState(false);
  const title = t(`documentKind.${kind}`);
  const footer = (
    <>
      <Button variant="outline" label={t(stored ? 'review.keepTheirs' : 'actions.cancel')} onPress={onClose} />
      <Button label={t(stored ? 'actions.replace' : 'actions.continue')} onPress={onGoOn} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Notice
        tone="warning"
        title={t('errors.updated_elsewhere')}
        message={t(stored ? 'documents.uploadedElsewhere' : 'documents.removedElsewhere')}
        action={stored && { label: t('actions.view'), onPress: () => setViewing(true) }}
      />
      {isViewing && stored && (
        <PreviewSheet title={title} url={url} stored={stored} onClose={() => setViewing(false)} />
      )}
    </Sheet>
  );
};

export default OutdatedUploadSheet;
