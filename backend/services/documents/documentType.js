import magicBytes from 'magic-bytes.js';
import { DOCUMENT_TYPES } from '../../../common/rules/documents.js';
import { Refusal } from '../../../common/rules/refusal.js';

// Some scanners and web servers put these before a PDF's header, and readers pass over them.
const BLANK_START = /^(\xef\xbb\xbf)?\s*(?=%PDF-)/;
const SMALLEST_PDF = 100;
const PNG_SIGNATURE_AND_HEADER = 33;
const [MARKER, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xda, Buffer.from([0xff, 0xd9])];

// The segments are walked, as a camera's thumbnail among them has an end marker of its own.
const isJpegCut = (bytes) => {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === MARKER) {
    if (bytes[at + 1] === START_OF_SCAN) return !bytes.includes(END_OF_IMAGE, at);
    at += bytes[at + 1] === MARKER ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return at + 4 > bytes.length;
};

/** Whether a file stops before its own end. Whatever follows that end is allowed, such as a motion photo's video. */
const IS_CUT = {
  'application/pdf'(bytes) {
    const [opened, closed, end] = [' 0 obj', 'endobj', '%%EOF'].map((word) => bytes.lastIndexOf(word));
    return closed < opened || end < closed || (end < 0 && bytes.length < SMALLEST_PDF);
  },
  'image/jpeg': isJpegCut,
  'image/png': (bytes) => !bytes.includes('IEND\xaeB`\x82', PNG_SIGNATURE_AND_HEADER, 'latin1'),
};

/** A document's type by its content, whatever the sender calls it. Refuses any other type, and a file that is cut short. */
export const documentTypeOf = (bytes) => {
  const start = BLANK_START.exec(bytes.toString('latin1', 0, 1024))?.[0].length ?? 0;
  const type = magicBytes.filetypemime(bytes.subarray(start)).find((found) => DOCUMENT_TYPES.includes(found));
  if (!type) throw new Refusal(415, 'wrong_document_type');
  if (IS_CUT[type](bytes)) throw new Refusal(415, 'file_cut');
  return type;
};
