import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useProgress } from '../../hooks/useProgress';
import { useUnsent } from '../../hooks/useUnsent';
import { forOtherApps, forShowing } from '../../services/files/deviceFiles';
import { loadFile, removeFile } from '../../stores/fileStore';
import { HAND_OVER, handOver } from '../../stores/handOver';
import { Button, Loaded, Notice, ProgressBar, Sheet, useAction, useLanguage } from '../ui';
import PdfPreview from './PdfPreview';
import PhotoPreview from './PhotoPreview';

const RemoveFileButton = ({ stored, isWaiting, deletion, onDone }) => {
  const { t } = useLanguage();
  const { label, title, message = t('documents.deleteWarning'), done } = isWaiting ? t('files.remove') : deletion;
  const [remove, isRemoving] = useConfirmedAction({
    question: { title, message, confirmLabel: t(isWaiting ? 'actions.remove' : 'actions.delete'), danger: true },
    act: () => removeFile(deletion.kind, stored).then(onDone),
    done,
  });
  return <Button variant="danger" icon="trash-outline" label={label} loading={isRemoving} onPress={remove} />;
};

// Shows a document or an attachment, to be saved or shared. A `deletion` is its write's `kind`, with a `label`, a
// question's `title`, and what to say when `done`.
const PreviewSheet = ({ title, url, stored, deletion, onClose }) => {
  const { t, language } = useLanguage();
  const [track, progress] = useProgress();
  const isWaiting = useUnsent().file(stored.id);
  const query = useQuery({
    queryKey: ['file', url, stored.id],
    queryFn: ({ signal }) =>
      track((onProgress) => {
        const onDownloadProgress = (event) => onProgress(event.progress);
        return loadFile(stored, title, { url, signal, params: { lang: language }, onDownloadProgress }).then(
          forShowing,
        );
      }),
    // A sync must not fetch megabytes again, and nothing stays in memory once the sheet has closed.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const file = query.data;
  const [save, isSaving] = useAction(() => handOver(forOtherApps(file)));

  useEffect(() => () => file?.release(), [file]);

  const buttons = (
    <>
      {deletion && <RemoveFileButton stored={stored} isWaiting={isWaiting} deletion={deletion} onDone={onClose} />}
      <Button icon={HAND_OVER.icon} label={t(HAND_OVER.label)} disabled={!file} loading={isSaving} onPress={save} />
    </>
  );
  return (
    <Sheet tall scroll={false} width={820} title={title} footer={buttons} onClose={onClose}>
      {isWaiting && <Notice tone="warning" icon="time-outline" message={t('files.waitsHere')} />}
      {progress !== null && <ProgressBar value={progress} label={t('shell.loading')} />}
      <Loaded query={query}>
        {({ uri, mimeType }) =>
          mimeType === 'application/pdf' ? (
            <PdfPreview uri={uri} title={title} />
          ) : (
            <PhotoPreview uri={uri} title={title} />
          )
        }
      </Loaded>
    </Sheet>
  );
};

export default PreviewSheet;
