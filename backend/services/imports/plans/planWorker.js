import { Console } from 'node:console';
import { PassThrough } from 'node:stream';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { answerTask } from '../../readers/tasks.js';
import { forFailedRows, forPreview, forSaving } from './settleFile.js';

const JOBS = { forPreview, forFailedRows, forSaving };

// SheetJS prints what it cannot parse, which would put a file's own text in the server's log. This console is the thread's.
globalThis.console = new Console(new PassThrough().resume());

export default async (task) => {
  const answer = await answerTask(task, (db, { now }) => JOBS[task.job](db, { ...task.params, now }));
  // Handed over, since a copy would come just when the thread is at its largest.
  const buffers = answer.result?.batches?.map(({ buffer }) => buffer) ?? [];
  return move({ [transferableSymbol]: buffers, [valueSymbol]: answer });
};
