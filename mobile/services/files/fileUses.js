import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Refusal } from '../../../common/rules/refusal.js';

const GRANT_READ_URI_PERMISSION = 1;
const PIECE_BYTES = 4 * 1024 * 1024;

// Android matches a type letter for letter, both to find an app and to keep a saved file's extension.
const withoutCharset = (mimeType) => mimeType.split(';')[0];

const open = ({ uri, mimeType }) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: withoutCharset(mimeType),
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => {
    throw new Refusal(0, 'no_app_for_file');
  });

// `File.copy` refuses a folder that the user picked, and an archive may not fit in memory.
const copyInPieces = async (source, target) => {
  const reader = source.open();
  try {
    while (reader.offset < reader.size) {
      target.write(reader.readBytes(PIECE_BYTES), { append: true });
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    reader.close();
  }
};

const unlessCancelled = (error) => {
  if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
};

const save = async ({ uri, name, mimeType }) => {
  const folder = await Directory.pickDirectoryAsync().catch(unlessCancelled);
  if (!folder) return false;
  const copy = folder.createFile(name, withoutCharset(mimeType));
  await copyInPieces(new File(uri), copy).catch(() => {
    copy.delete();
    throw new Refusal(0, 'file_not_saved');
  });
  return true;
};

const share = ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name });

/** What can be done with a fetched file. The share sheet of iOS also opens and saves; Android's only sends. */
export const FILE_USES = Platform.select({
  android: [
    { icon: 'open-outline', label: 'fileUse.open', run: open },
    { icon: 'download-outline', label: 'fileUse.save', run: save, done: 'fileUse.saved' },
    { icon: 'share-social-outline', label: 'fileUse.share', run: share },
  ],
  default: [{ icon: 'share-outline', label: 'documents.openOrShare', run: share }],
});
