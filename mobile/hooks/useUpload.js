import { uploadFile } from '../stores/transfers';
import { useProgress } from './useProgress';
import { useStableCallback } from './useStableCallback';

/**
 * Gives `[upload, progress]`. `upload(url, file, { method, fields, maxBytes, …axios's options })` settles as `send` does.
 * `progress` is from 0 to 1, or null when nothing is being sent.
 */
export const useUpload = () => {
  const [track, progress] = useProgress();
  const upload = useStableCallback((url, file, options) =>
    track((onProgress) => {
      onProgress(0);
      return uploadFile(url, file, { ...options, onProgress });
    }),
  );
  return [upload, progress];
};
