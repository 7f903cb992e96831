import yauzl from 'yauzl';
import { tooManyRows } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { MOST_FILLED_ROWS } from './rowList.js';

const MOST_UNPACKED_BYTES = 120 * 1024 * 1024;
const MOST_PARTS = 5000;
const MAIN_PART = /^(xl\/workbook\.(xml|bin)|content\.xml)$/;
const HIDDEN_IN_ODS = /table:(visibility="(collapse|filter)"|display="false")/;

const countFilledRows = (xml) =>
  xml
    .split('</row>')
    .slice(0, -1)
    .filter((row) => row.includes('</is>') || /[^>]<\/v>/.test(row)).length;

/**
 * SheetJS caps nothing, so an .xlsx or .ods file is first unpacked into nowhere, and refused if it is past a limit.
 * Gives whether it is an .ods file that hides something, which SheetJS does not tell.
 */
export const measureArchive = async (bytes) => {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw new Refusal(413, 'import_too_large');
  const entries = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  // yauzl holds each part to the size that it declares, so the sum can be trusted once all have been read.
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_BYTES)
    throw new Refusal(413, 'import_too_large');
  if (!entries.some(({ fileName }) => MAIN_PART.test(fileName))) throw new Refusal(415, 'import_wrong_type');

  let hidesSomething = false;
  for (const entry of entries) {
    let filledRows = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      const xml = chunk.toString('latin1');
      if (entry.fileName === 'content.xml') hidesSomething ||= HIDDEN_IN_ODS.test(xml);
      else if ((filledRows += countFilledRows(xml)) > MOST_FILLED_ROWS) throw tooManyRows();
    }
  }
  return hidesSomething;
};
