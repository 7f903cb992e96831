import { attachDocument, greyPng } from '../../dev/sampleFiles.js';
import { documentTypeOf } from '../services/documents/documentType.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf } from './support/files.js';

const backend = backendPerTest();

// One grey pixel, after a segment that holds a thumbnail's start and end.
const JPEG = Buffer.from(
  `ffd8ffe1000c457869660000ffd8ffd9ffdb004300${'01'.repeat(64)}ffc0000b080001000101011100` +
    `ffc4001400${'01'.padEnd(34, '0')}ffc4001410${'01'.padEnd(34, '0')}ffda0008010100003f003fffd9`,
  'hex',
);

const realPdf = async () => bytesOf(backend.clerk.get(`/courses/${(await backend.make.course()).id}/report.pdf`));

const isAccepted = (bytes) => {
  try {
    return Boolean(documentTypeOf(bytes));
  } catch {
    return false;
  }
};

test('a file is refused wherever it is cut, and taken with anything after its end', async () => {
  for (const whole of [JPEG, greyPng(), await realPdf()]) {
    const lengths = Array.from({ length: 200 }, (_, step) => Math.floor((whole.length * step) / 200));
    expect(lengths.filter((length) => isAccepted(whole.subarray(0, length)))).toEqual([]);
    expect(isAccepted(Buffer.concat([whole, Buffer.alloc(5000, 'trailer')]))).toBe(true);
  }
});

test('a PDF may start with a blank line, and a cut photo does not replace it', async () => {
  const student = await backend.make.student();
  const pdf = Buffer.concat([Buffer.from('\ufeff\r\n'), await realPdf()]);
  const saved = await attachDocument(backend.clerk, student, 'undertaking', pdf).expect(201);
  const refused = await attachDocument(backend.clerk, student, 'undertaking', JPEG.subarray(0, 60)).expect(415);

  expect([saved.body.mimeType, refused.body.code]).toEqual(['application/pdf', 'file_cut']);
  expect((await bytesOf(backend.clerk.get(`/students/${student.id}/documents/undertaking`))).equals(pdf)).toBe(true);
});
