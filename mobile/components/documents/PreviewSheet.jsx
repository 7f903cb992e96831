import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colors, radius } from '../../config/theme';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useProgress } from '../../hooks/useProgress';
import { fetchFile } from '../../services/files/deviceFiles';
import { HAND_OVER, handOver } from '../../stores/handOver';
import { send } from '../../stores/register';
import { Button, Loaded, ProgressBar, Sheet, useAction, useLanguage } from '../ui';
import PdfPreview from './PdfPreview';

// Shows a stored document, to be saved, shared or deleted.
const PreviewSheet = ({ title, url, stored, onClose }) => {
  const { t, language } = useLanguage();
  const [track, progress] = useProgress();
  const query = useQuery({
    queryKey: ['file', url, stored.uploadedAt],
    queryFn: ({ signal }) =>
      track((onProgress) =>
        fetchFile(url, {
          signal,
          params: { lang: language },
          onDownloadProgress: (event) => onProgress(event.progress),
        }),
      ),
    // A sync must not fetch megabytes again, and nothing stays in memory once the sheet has closed.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const file = query.data;
  const [save, isSaving] = useAction(() => handOver(file));

  useEffect(() => () => file?.release(), [file]);

  const [remove, isRemoving] = useConfirmedAction({
    question: {
      title: t(`documents.deleteQuestion.${stored.kind}`),
      message: t('documents.deleteWarning'),
      confirmLabel: t('actions.delete'),
      danger: true,
    },
    act: () => send('delete', url).then(onClose),
    done: t('documents.deleted'),
  });

  const buttons = (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t(`documents.delete.${stored.kind}`)}
        loading={isRemoving}
        onPress={remove}
      />
      <Button icon={HAND_OVER.icon} label={t(HAND_OVER.label)} disabled={!file} loading={isSaving} onPress={save} />
    </>
  );
  return (
    <Sheet tall scroll={false} width={820} title={title} footer={buttons} onClose={onClose}>
      {progress !== null && <ProgressBar value={progress} label={t('shell.loading')} />}
      <Loaded query={query}>
        {({ uri, mimeType }) =>
          mimeType === 'application/pdf' ? (
            <PdfPreview uri={uri} title={title} />
          ) : (
            <Image aria-label={title} source={{ uri }} resizeMode="contain" style={styles.photo} />
          )
        }
      </Loaded>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  photo: { flex: 1, width: '100%', borderRadius: radius.control, backgroundColor: colors.idle },
});

export default PreviewSheet;
