import { useEffect, useRef, useState } from 'react';
import { DOCUMENT_TYPES, documentVersion, MAX_DOCUMENT_BYTES } from '../../../common/rules/documents.js';
import { useUpload } from '../../hooks/useUpload';
import { pickFile } from '../../services/files/pickFile';
import { notify } from '../../stores/dialogStore';
import { photoFor } from '../../stores/photoStore';

const mayPassLater = ({ status }) => status === 0 || status >= 500;

/**
 * `choose(source)` picks a document and sends it, until `cancel()`. A `fault` is `{ error, retry }`.
 * `retry` sends the same file, so that a weak signal does not cost a photo.
 * It replaces only the document that was `stored` at `begin()`. Another makes it `isOutdated`, until `replaceAnyway()`.
 */
export const useDocumentUpload = ({ url, path, stored }, onSent) => {
  const [upload, progress] = useUpload();
  const [fault, setFault] = useState(null);
  const [picking, setPicking] = useState(null);
  const [seen, setSeen] = useState(documentVersion(stored));
  const sending = useRef(null);
  const isShown = useRef(false);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  const sendFile = (file, replaces) => {
    setFault(null);
    sending.current = new AbortController();
    const { signal } = sending.current;
    return upload(url, file, { fields: { replaces }, maxBytes: MAX_DOCUMENT_BYTES, signal }).then(onSent, (error) => {
      if (signal.aborted) return;
      // On a slow line, the clerk may have gone on to the next student.
      if (!isShown.current) notify.failure(error);
      setFault({ error, file, retry: mayPassLater(error) && (() => sendFile(file, replaces)) });
    });
  };

  const choose = async (source) => {
    setPicking(source);
    const picked = source === 'file' ? pickFile(DOCUMENT_TYPES) : photoFor(source, { slot: url, path });
    const file = await picked.catch((error) => setFault({ error }));
    setPicking(null);
    if (file) await sendFile(file, seen);
  };

  const isRefused = fault?.error.code === 'updated_elsewhere';

  const replaceAnyway = () => {
    setSeen(documentVersion(stored));
    if (isRefused) sendFile(fault.file, documentVersion(stored));
  };

  return {
    choose,
    picking,
    progress,
    fault,
    isOutdated: isRefused || seen !== documentVersion(stored),
    replaceAnyway,
    begin: () => setSeen(documentVersion(stored)),
    cancel: () => sending.current.abort(),
    forgetFault: () => setFault(null),
  };
};
