import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

/** The bytes of a download that must succeed. */
export const bytesOf = async (request) => {
  const { ok, status, body } = await request.responseType('blob');
  if (!ok) throw new Error(`${request.url} answered ${status}: ${body}`);
  return body;
};

/** The text of each page, with plain spaces and without direction marks. */
export const pdfPages = async (bytes) => {
  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/[\u200e\u200f\u2066-\u2069]/g, '').replace(/\s+/g, ' '));
};

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(' ');

/** Each sheet's rows by its name, read by another library than the one that writes them. */
export const sheetsOf = async (bytes) => {
  const { default: readWorkbook } = await import('read-excel-file/node');
  return Object.fromEntries((await readWorkbook(bytes)).map(({ sheet, data }) => [sheet, data]));
};

/** Each file of an archive as `{ name, bytes }`. */
export const zipEntries = async (bytes) => {
  const zip = await yauzl.fromBufferPromise(bytes);
  const files = [];
  for await (const entry of zip.eachEntry()) {
    files.push({ name: entry.fileName, bytes: await buffer(await zip.openReadStreamPromise(entry)) });
  }
  return files;
};

/** All the words in an answer, be it JSON, a PDF, a spreadsheet or an archive of those. */
export const textIn = async (bytes) => {
  if (bytes.subarray(0, 2).toString() === 'PK')
    return (
      await Promise.all((await zipEntries(bytes)).map(async (file) => file.name + (await textIn(file.bytes))))
    ).join();
  return bytes.includes('startxref') ? pdfText(bytes) : bytes.toString();
};
