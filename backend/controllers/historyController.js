import { listHistory, listHistoryOfRecord, listHistoryUsers } from '../services/history/listHistory.js';
import { readBriefly } from '../services/readers/pool.js';

const listing =
  (job, fixed) =>
  async ({ site, query, params }, res) =>
    res.json(await readBriefly(site, job, { ...query, ...params, ...fixed }));

export const all = listing(listHistory, { changesOnly: false });
export const users = listing(listHistoryUsers);
export const ofStudent = listing(listHistoryOfRecord, { table: 'students', filter: 'studentId' });
export const ofCourse = listing(listHistoryOfRecord, { table: 'courses', filter: 'courseId' });
