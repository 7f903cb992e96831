import { useDownload } from '../../hooks/useDownload';
import { ActionRow, Text, useLanguage } from '../ui';

// A line in a Rows card that downloads a file.
const DownloadRow = ({ url, params, large, ...row }) => {
  const { format } = useLanguage();
  const [download, busy, progress] = useDownload();
  const percent = progress !== null && (
    <Text variant="note" tone="quiet">
      {format.percent(progress * 100)}
    </Text>
  );
  return <ActionRow end={percent} {...row} loading={busy} onPress={() => download(url, params, { large })} />;
};

export default DownloadRow;
