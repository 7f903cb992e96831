import { useDownload } from '../../hooks/useDownload';
import { Button, Card, Row, Text, useLanguage } from '../ui';

// Downloads every record and document as one file.
const ArchiveCard = () => {
  const { t } = useLanguage();
  const [download, isDownloading] = useDownload();

  return (
    <Card title={t('backups.archive')}>
      <Text variant="note" tone="quiet">
        {t('backups.archiveMessage')}
      </Text>
      <Row>
        <Button
          icon="download-outline"
          label={t('backups.download')}
          loading={isDownloading}
          onPress={() => download('/backups/archive.zip', {}, { large: true })}
        />
      </Row>
    </Card>
  );
};

export default ArchiveCard;
