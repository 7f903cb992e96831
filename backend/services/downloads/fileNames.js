import { cleanLine } from '../../../common/rules/text.js';

// With its folders, a name must stay within the 255 bytes of Linux and the 260 characters of Windows.
const MAX_PART_BYTES = 100;
// What Windows forbids in a name, and Android in a file's address.
const RESERVED = /[\\/:*?"<>|%#[\]{}^`]/g;

const shorten = (text) => text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(MAX_PART_BYTES)).read);

export const safePart = (text) => shorten(cleanLine(text.replace(RESERVED, ' '))).replace(/^[. ]+|[. ]+$/g, '');

/** Joins users' texts into a name that every system can save. Each is shortened apart, so that none is lost. */
export const fileName = (parts, extension) => `${parts.map(safePart).filter(Boolean).join(' - ')}.${extension}`;
