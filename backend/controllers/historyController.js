import { findRow } from '../../common/queries/rows.js';
import { found } from '../../common/rules/refusal.js';
import { listHistory, listHistoryUsers } from '../services/history/listHistory.js';
import { reading } from './answers.js';

const ofRecord =
  (table, filter) =>
  async ({ site, query, params }, res) => {
    const { id } = found(await findRow(site.reader, table, { id: params.id }));
    res.json(await listHistory(site.reader, { ...query, [filter]: id }, { changesOnly: true }));
  };

export const all = async ({ site, query }, res) => res.json(await listHistory(site.reader, { ...query }));
export const users = reading(listHistoryUsers);
export const ofStudent = ofRecord('students', 'studentId');
export const ofCourse = ofRecord('courses', 'courseId');
