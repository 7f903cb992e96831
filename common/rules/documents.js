import { Refusal } from './refusal.js';

const MEGABYTE = 1024 * 1024;

export const MAX_DOCUMENT_BYTES = 10 * MEGABYTE;
export const DOCUMENT_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };
export const DOCUMENT_TYPES = Object.keys(DOCUMENT_EXTENSIONS);
/** A photographed page crosses a weak link in about half a minute. */
export const MAX_PHOTO_BYTES = 150_000;
/** What a device knows of a file that the server doesn't have yet. */
export const FILE_FACTS = ['id', 'mimeType', 'sizeBytes'];

export const fileTooLarge = (maxBytes) =>
  new Refusal(413, 'file_too_large', { values: { megabytes: Math.round(maxBytes / MEGABYTE) } });

/** What an upload gives as `replaces`, so that it never overwrites a document that its sender has not seen. */
export const documentVersion = (document) => document?.uploadedAt ?? 'none';
