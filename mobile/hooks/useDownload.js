import { downloadFile } from '../stores/transfers';
import { useAction } from './useAction';
import { useProgress } from './useProgress';

/**
 * Gives `[download, busy, progress]`. `download(url, params, { large, file, fields, mayStart })` shows its own failures.
 * `large` is for a file that may not fit in a page's memory; a picked `file` is posted for the server to work from.
 * `mayStart()` can call it off. `progress` is from 0 to 1, or null when unknown.
 */
export const useDownload = () => {
  const [track, progress] = useProgress();
  const [download, busy] = useAction(async (url, params, { mayStart, ...options } = {}) => {
    if (mayStart && !(await mayStart())) return;
    return track((onProgress) => downloadFile(url, params, { ...options, onProgress }));
  });
  return [download, busy, progress];
};
