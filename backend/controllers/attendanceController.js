import { listMarks, listSessions } from '../../common/queries/attendance.js';
import { deleteSession, saveSheet } from '../services/attendanceService.js';
import { reading, writing } from './answers.js';

export const list = reading(listMarks);
export const sessions = reading(listSessions);
export const save = writing(200, (tx, { params, body }) => saveSheet(tx, params.id, body));
export const remove = writing(204, (tx, { params, query }) => deleteSession(tx, params.id, { ...query }));
