import { presenterOf } from '../records/columns.js';
import { attachments } from '../records/courses.js';
import { found } from '../rules/refusal.js';
import { findRow } from './rows.js';

export const presentAttachment = presenterOf(attachments);

/** In the order in which they came, so that the pages of one paper follow each other. */
export const listAttachments = async (db, { id }) => {
  found(await findRow(db, 'courses', { id }));
  const ofCourse = db.selectFrom('attachments').selectAll().where('courseId', '=', id);
  const items = (await ofCourse.orderBy('uploadedAt').orderBy('id').execute()).map(presentAttachment);
  return { items, total: items.length };
};
