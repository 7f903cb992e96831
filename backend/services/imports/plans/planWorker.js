import { Console } from 'node:console';
import { PassThrough } from 'node:stream';
import { answerTask } from '../../readers/tasks.js';
import { forFailedRows, forPreview, forSaving } from './settleFile.js';

const JOBS = { forPreview, forFailedRows, forSaving };

// SheetJS prints what it cannot parse, which would put a file's own text in the server's log. This console is the thread's.
globalThis.console = new Console(new PassThrough().resume());

export default (task) => answerTask(task, (db, { now }) => JOBS[task.job](db, { ...task.params, now }));
