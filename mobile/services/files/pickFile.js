import { getDocumentAsync } from 'expo-document-picker';
import { DOCUMENT_TYPES, fileTooLarge, MAX_DOCUMENT_BYTES } from '../../../common/rules/documents.js';
import { dropPickedCopy, readBytes } from './deviceFiles';

/** Gives the chosen file as `{ uri, name, mimeType, size }`, or null when the user backs out. */
export const pickFile = async (mimeTypes) =>
  (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0] ?? null;

/** Gives a chosen PDF or picture as `pickPhoto` does. */
export const pickDocument = async () => {
  const picked = await pickFile(DOCUMENT_TYPES);
  if (!picked) return null;
  try {
    if (picked.size > MAX_DOCUMENT_BYTES) throw fileTooLarge(MAX_DOCUMENT_BYTES);
    // Only a preview goes by this type. The server looks at the content.
    const mimeType = DOCUMENT_TYPES.includes(picked.mimeType) ? picked.mimeType : 'application/pdf';
    return { mimeType, bytes: await readBytes(picked) };
  } finally {
    dropPickedCopy(picked);
  }
};
