import { getDocumentAsync } from 'expo-document-picker';

/** Gives the chosen file as `{ uri, name, mimeType, size }`, or null when the user backs out. */
export const pickFile = async (mimeTypes) =>
  (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0] ?? null;
