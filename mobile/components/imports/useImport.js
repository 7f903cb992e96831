import { useRef, useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../../common/rules/imports.js';
import { useDownload } from '../../hooks/useDownload';
import { useUpload } from '../../hooks/useUpload';
import { pickFile } from '../../services/files/pickFile';
import { useAction, useLanguage } from '../ui';

// Phones give a CSV file a dozen different types. The server judges by content, and says what to do with any other.
const ANY_TYPE = '*/*';
// The largest file on a slow server takes longer than an ordinary call may.
export const PATIENCE_MS = 120_000;
const NO_OPTIONS = { defaults: {}, matches: [] };

/** The answer to an import has no names in it, since it is stored. The preview had them. */
const withNamesFrom = (preview, answer) => {
  const fill = (list, keyOf) => {
    const previewed = new Map(preview[list].map((entry) => [keyOf(entry), entry]));
    return answer[list].map((entry) => ({ ...previewed.get(keyOf(entry)), ...entry }));
  };
  return {
    ...answer,
    problems: fill('problems', ({ row, field }) => `${row} ${field}`),
    skipped: fill('skipped', ({ row }) => row),
  };
};

/** One file on its way in. The server keeps nothing between calls, so each sends the `file` and its `options`. */
export const useImport = (kind) => {
  const { language } = useLanguage();
  const [upload, progress] = useUpload();
  const [download, isDownloading] = useDownload();
  const [state, setState] = useState({});
  const latestCheck = useRef(0);
  const { file, options, preview } = state;

  const send = (sent, given, params) =>
    upload(`/imports/${kind}`, sent, {
      fields: { options: JSON.stringify(given) },
      params: { lang: language, ...params },
      maxBytes: MAX_IMPORT_BYTES,
      timeout: PATIENCE_MS,
    });

  const check = async (next) => {
    const thisCheck = ++latestCheck.current;
    setState({ ...next, isChecking: true });
    const outcome = await send(next.file, next.options, { preview: true }).then(
      (answer) => ({ preview: answer }),
      (error) => ({ error }),
    );
    if (thisCheck === latestCheck.current) setState({ ...next, ...outcome });
  };

  const [choose] = useAction(async () => {
    const picked = await pickFile(ANY_TYPE);
    if (picked) check({ file: picked, options: NO_OPTIONS });
  });

  const [run, isImporting] = useAction(async () => {
    const answer = await send(file, options);
    setState({ file, options, result: withNamesFrom(preview, answer) });
  });

  return {
    ...state,
    kind,
    progress,
    isImporting,
    isDownloading,
    choose,
    run,
    adjust: (changes) => check({ file, preview, options: { ...options, ...changes } }),
    downloadFailed: () =>
      download(`/imports/${kind}/failed-rows.xlsx`, {}, { file, fields: { options: JSON.stringify(options) } }),
    reset: () => {
      latestCheck.current += 1;
      setState({});
    },
  };
};
