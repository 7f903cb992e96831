import { on } from 'node:events';
import { Readable } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';
import { isRightToLeft } from '../../../common/locales/index.js';
import { workerPool } from '../../config/workers.js';

const ROWS_PER_STEP = 250;
const STEPS_AHEAD = 8;
// Excel's limit, less the headings.
const SHEET_ROWS = 1_048_575;

// A file goes at its download's pace, so one thread takes turns between all of them.
const workers = workerPool(new URL('./spreadsheetWorker.js', import.meta.url), {
  concurrentTasksPerWorker: 100,
  resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 256 },
});

async function* stepsOf(sheets, sheetRows) {
  for (const { name, columns: described, rows } of sheets) {
    const columns = described.map(({ title, type, width }) => ({ title, type, width }));
    yield { nextSheet: { name, columns } };
    const batch = [];
    let count = 0;
    for await (const row of rows) {
      if (count > 0 && count % sheetRows === 0) {
        yield { rows: batch.splice(0) };
        yield { nextSheet: { name: `${name} ${count / sheetRows + 1}`, columns } };
      }
      count++;
      if (batch.push(row) === ROWS_PER_STEP) yield { rows: batch.splice(0) };
    }
    yield { rows: batch };
  }
  yield { nextSheet: null };
}

// The next rows are read while the worker writes the last ones.
async function* bytesOf(steps, rightToLeft) {
  const { port1: toWorker, port2: port } = new MessageChannel();
  const failure = new AbortController();
  const replies = on(toWorker, 'message', { signal: failure.signal });
  workers.run({ port, rightToLeft }, { transferList: [port] }).catch((error) => failure.abort(error));
  let unanswered = 0;
  try {
    for await (const step of steps) {
      toWorker.postMessage(step);
      unanswered++;
      const mayRemain = step.nextSheet === null ? 0 : STEPS_AHEAD;
      for (; unanswered > mayRemain; unanswered--) yield* (await replies.next()).value;
    }
  } catch (error) {
    throw failure.signal.reason ?? error;
  } finally {
    toWorker.close();
  }
}

/**
 * Gives an .xlsx file as a stream, written as fast as it is read. A sheet is `{ name, columns, rows }`.
 * A column is `{ title, type, width }`, and `rows` is an iterable of arrays, async or not.
 * The types are `text`, `number`, `decimal`, `amount`, `percent` (0 to 100) and `date` (YYYY-MM-DD, or YYYY for a year alone).
 * Rows past `sheetRows` go on to another sheet.
 */
export const writeSpreadsheet = (sheets, language, sheetRows = SHEET_ROWS) =>
  Readable.from(bytesOf(stepsOf(sheets, sheetRows), isRightToLeft(language)), { objectMode: false });
