import { useRef, useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../../common/rules/imports.js';
import { useDownload } from '../../hooks/useDownload';
import { useUpload } from '../../hooks/useUpload';
import { pickFile } from '../../services/files/pickFile';
import { newId } from '../../services/ids';
import { useAction, useLanguage } from '../ui';

// Phones give a CSV file a dozen different types. The server judges by content, and says what to do with any other.
const ANY_TYPE = '*/*';
// The largest file on a slow server takes longer than an ordinary call may.
export const PATIENCE_MS = 120_000;
const NO_OPTIONS = { defaults: {}, matches: [], corrections: [], choices: [] };

/** The answer to an import has no names in it, since it is stored. The preview had them. */
const withNamesFrom = (preview, answer) => {
  const fill = (list, keyOf = ({ row }) => row) => {
    const previewed = new Map(preview[list].map((entry) => [keyOf(entry), entry]));
    return answer[list].map((entry) => previewed.get(keyOf(entry)) ?? entry);
  };
  return {
    ...answer,
    problems: fill('problems', ({ row, field, code }) => `${row} ${field} ${code}`),
    skipped: fill('skipped'),
    leftOut: fill('leftOut'),
  };
};

/** One file on its way in. The server keeps nothing between calls, so each sends the `file` and its `options`. */
export const useImport = (kind) => {
  const { language } = useLanguage();
  const [upload, progress] = useUpload();
  const [download, isDownloading] = useDownload();
  const [state, setState] = useState({});
  const latestCheck = useRef(0);
  const { file, options, preview, writeKey } = state;

  const send = (sent, given, params, headers) =>
    upload(`/imports/${kind}`, sent, {
      fields: { options: JSON.stringify(given) },
      params: { lang: language, ...params },
      headers,
      maxBytes: MAX_IMPORT_BYTES,
      timeout: PATIENCE_MS,
    });

  const check = async (next) => {
    const thisCheck = ++latestCheck.current;
    setState({ ...next, isChecking: true });
    const outcome = await send(next.file, next.options, { preview: true }).then(
      (answer) => ({ preview: answer, writeKey: newId() }),
      (error) => ({ error }),
    );
    if (thisCheck === latestCheck.current) setState({ ...next, ...outcome });
  };
  const adjust = (changes) => check({ file, preview, options: { ...options, ...changes } });

  const [choose] = useAction(async () => {
    const picked = await pickFile(ANY_TYPE);
    if (picked) check({ file: picked, options: NO_OPTIONS });
  });

  // Each try of one preview has the same key, so after a lost reply the server answers with the first result.
  const [run, isImporting] = useAction(async () => {
    const answer = await send(file, options, {}, { 'Idempotency-Key': writeKey }).catch((refusal) => {
      // The register has moved on since the preview, and that key would only get this refusal again.
      if (refusal.status >= 400 && refusal.status < 500) adjust();
      throw refusal;
    });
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
    adjust,
    downloadFailed: () =>
      download(`/imports/${kind}/failed-rows.xlsx`, {}, { file, fields: { options: JSON.stringify(options) } }),
    reset: () => {
      latestCheck.current += 1;
      setState({});
    },
  };
};
