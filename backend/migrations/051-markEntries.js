import { addColumns, dropIndex } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await addColumns(db, engine, 'history', { likeId: 'bigint' });
  await dropIndex(db, engine, 'attendance', 'attendance_stamp_course_student_sessionDate');
};
