import { presentAttachment } from '../queries/attachments.js';
import { findRow } from '../queries/rows.js';
import { schemaOf } from '../records/columns.js';
import { attachments } from '../records/courses.js';
import { validate } from '../rules/fields.js';
import { found, invalidField } from '../rules/refusal.js';
import { requireOpenCourse } from './checks.js';

const schema = schemaOf(attachments);

/** Records a `file` that is already stored, as `{ fileKey, mimeType, sizeBytes }`. */
export const addAttachment = {
  method: 'post',
  path: '/courses/:courseId/attachments',
  status: 201,
  access: 'edit',
  creates: 'attachments',
  takesFile: true,
  schema,

  async check({ db }, { id, courseId, file, ...input }) {
    const { startDate, endDate } = await requireOpenCourse(db, courseId);
    const { kind, sessionDate } = validate(schema, input);
    if (sessionDate && (sessionDate < startDate || sessionDate > endDate))
      throw invalidField('sessionDate', 'session_outside_course');
    return { id, courseId, kind, sessionDate, ...file };
  },

  apply: (tx, values) => tx.insert('attachments', [{ ...values, uploadedAt: tx.now }]),

  answer: async ({ db }, { id }) => presentAttachment(await findRow(db, 'attachments', { id })),
};

export const deleteAttachment = {
  method: 'delete',
  path: '/courses/:courseId/attachments/:attachmentId',
  status: 204,
  access: 'edit',

  async check({ db }, { courseId, attachmentId: id }) {
    await requireOpenCourse(db, courseId);
    found(await findRow(db, 'attachments', { id, courseId }));
    return { id };
  },

  apply: (tx, { id }) => tx.remove('attachments', { id }),
};
