import { StyleSheet, View } from 'react-native';
import { useDownload } from '../../hooks/useDownload';
import { ActionRow, ProgressBar } from '../ui';

// A line in a Rows card that downloads a file.
const DownloadRow = ({ url, params, large, mayStart, ...row }) => {
  const [download, busy, progress] = useDownload();
  const bar = progress !== null && (
    <View style={styles.bar}>
      <ProgressBar value={progress} />
    </View>
  );
  return <ActionRow end={bar} {...row} loading={busy} onPress={() => download(url, params, { large, mayStart })} />;
};

const styles = StyleSheet.create({ bar: { width: '100%' } });

export default DownloadRow;
