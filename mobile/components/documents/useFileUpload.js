import { useEffect, useRef, useState } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useStableCallback } from '../../hooks/useStableCallback';
import { pickDocument } from '../../services/files/pickFile';
import { newId } from '../../services/ids';
import { notify } from '../../stores/dialogStore';
import { canKeepFiles, keepFile, sendFile } from '../../stores/fileStore';
import { useLanguage } from '../../stores/languageStore';
import { photoFor } from '../../stores/photoStore';
import { useSession } from '../../stores/sessionStore';
import { useSync } from '../../stores/syncStore';

const mayPassLater = ({ status }) => status === 0 || status >= 500;

/**
 * `choose(source, target)` picks a file and sends it, until `cancel()`, or until `keep()` leaves it to be sent later.
 * A target has the file's `write`, the `slot` and `path` that `photoFor` takes, and whether it `keepsAtOnce`.
 * A `fault` is `{ error, retry }`, where `retry` uses the same file, so that a weak signal does not cost a photo.
 */
export const useFileUpload = (onSaved) => {
  const [track, progress] = useProgress();
  const [fault, setFault] = useState(null);
  const [picking, setPicking] = useState(null);
  const [isKeeping, setKeeping] = useState(false);
  const canKeep = useSync(canKeepFiles);
  const userId = useSession(({ user }) => user?.id);
  const chosen = useRef(null);
  const sending = useRef(null);
  const isShown = useRef(false);

  const fail = (error, retry) => (isShown.current ? setFault({ error, retry }) : notify.failure(error));

  const keep = async () => {
    const { file, target } = chosen.current;
    sending.current?.abort();
    setKeeping(true);
    try {
      await keepFile(target.write, file);
      setFault(null);
      onSaved({ file, target, isKept: true });
    } catch (error) {
      if (error.held) notify.info(useLanguage.getState().t('files.held'));
      fail(error, !error.held && keep);
    }
    setKeeping(false);
  };

  const mayKeepUnasked = () => canKeep && useSession.getState().user?.id === userId;

  const leave = useStableCallback(() => {
    isShown.current = false;
    // A browser's Back takes the screen away with no question, while a failed file is still on offer.
    if (fault?.retry && !isKeeping && mayKeepUnasked()) keep();
  });

  useEffect(() => {
    isShown.current = true;
    return leave;
  }, [leave]);

  const send = async () => {
    const { file, target } = chosen.current;
    const { signal } = (sending.current = new AbortController());
    setFault(null);
    try {
      await track((onProgress) => {
        onProgress(0);
        return sendFile(target.write, file, { signal, onProgress }).then(() => onSaved({ file, target }));
      });
    } catch (error) {
      if (signal.aborted) return;
      // On a slow line, the clerk may have gone on to the next student, and can no longer be asked.
      if (!isShown.current && mayKeepUnasked() && mayPassLater(error)) await keep();
      else fail(error, mayPassLater(error) && send);
    }
  };

  const save = (file, target) => {
    chosen.current = { file: { ...file, id: newId() }, target };
    return target.keepsAtOnce && canKeep ? keep() : send();
  };

  const choose = async (source, target) => {
    setPicking(source);
    const file = await (source === 'file' ? pickDocument() : photoFor(source, target)).catch(
      (error) => void fail(error),
    );
    setPicking(null);
    if (file) await save(file, target);
  };

  return {
    choose,
    picking,
    progress,
    fault,
    isKeeping,
    isSaving: isKeeping || progress !== null,
    keep: canKeep && keep,
    sendAgainTo: (target) => save(chosen.current.file, target),
    cancel: () => sending.current.abort(),
    forgetFault: () => setFault(null),
  };
};
