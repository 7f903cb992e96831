import { randomBytes } from 'node:crypto';
import { PNG } from 'pngjs';

const between = (start, end, size) => Buffer.concat([start, randomBytes(size - start.length - end.length), end]);
const hex = (digits) => Buffer.from(digits, 'hex');

// These two pass for their type, and differ on every call, but would not open.
export const pdfOfSize = (size = 2000) => between(Buffer.from('%PDF-1.7\n'), Buffer.from('\n%%EOF'), size);
export const jpegOfSize = (size = 2000) =>
  between(hex('ffd8ffe000104a46494600010100000100010000ffda'), hex('ffd9'), size);

export const greyPng = (width = 8, height = 8) =>
  PNG.sync.write({ width, height, data: Buffer.alloc(width * height * 4, 200) }, { filterType: 0 });

/** A request by an `apiClient` that puts `bytes` in one of a student's slots. */
export const attachDocument = (client, student, kind, bytes = pdfOfSize()) =>
  client.post(`/students/${student.id}/documents/${kind}`).attach('file', bytes, 'scan.pdf');

/** A request that adds an attachment with these `fields` to a course. */
export const attachToCourse = (client, course, fields = { kind: 'photo' }, bytes = jpegOfSize()) =>
  client.post(`/courses/${course.id}/attachments`).field(fields).attach('file', bytes, 'page.jpg');
