import { randomBytes } from 'node:crypto';
import { PNG } from 'pngjs';

const startingWith = (signature, size) => Buffer.concat([signature, randomBytes(size - signature.length)]);

// These two pass for their type, and differ on every call, but would not open.
export const pdfOfSize = (size = 2000) => startingWith(Buffer.from('%PDF-1.7\n'), size);
export const jpegOfSize = (size = 2000) => startingWith(Buffer.from('ffd8ffe000104a4649460001', 'hex'), size);

export const greyPng = (width = 8, height = 8) =>
  PNG.sync.write({ width, height, data: Buffer.alloc(width * height * 4, 200) }, { filterType: 0 });

/** A request by an `apiClient` that puts `bytes` in one of a student's slots. */
export const attachDocument = (client, student, kind, bytes = pdfOfSize()) =>
  client.post(`/students/${student.id}/documents/${kind}`).attach('file', bytes, 'scan.pdf');
