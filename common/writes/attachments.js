import { presentAttachment } from '../queries/attachments.js';
import { findRow } from '../queries/rows.js';
import { schemaOf } from '../records/columns.js';
import { attachments } from '../records/courses.js';
import { FILE_FACTS } from '../rules/documents.js';
import { validate } from '../rules/fields.js';
import { found, invalidField } from '../rules/refusal.js';
import { requireOpenCourse } from './checks.js';
import { pick } from './edits.js';

const schema = schemaOf(attachments);

/** Records a `file` that is already stored. */
export const addAttachment = {
  method: 'post',
  path: '/courses/:courseId/attachments',
  status: 201,
  access: 'edit',
  creates: 'attachments',
  takesFile: true,
  queued: {
    does: 'create',
    table: 'attachments',
    // It was kept after an upload whose reply alone was lost.
    doneCode: 'id_taken',
    date: { field: 'sessionDate' },
    clean: (_tx, input) => ({ ...validate(schema, input), ...pick(input, ['courseId', ...FILE_FACTS]) }),
  },
  schema,

  async check({ db }, { courseId, ...input }) {
    const { startDate, endDate } = await requireOpenCourse(db, courseId);
    const { kind, sessionDate } = validate(schema, input);
    if (sessionDate && (sessionDate < startDate || sessionDate > endDate))
      throw invalidField('sessionDate', 'session_outside_course');
    return { courseId, kind, sessionDate, ...pick(input, ['fileKey', ...FILE_FACTS]) };
  },

  async apply(tx, values) {
    const { id, courseId } = values;
    if ((await findRow(tx.db, 'courses', { id: courseId })) && !(await findRow(tx.db, 'attachments', { id })))
      await tx.insert('attachments', [{ ...values, uploadedAt: tx.now }]);
  },

  answer: async ({ db }, { id }) => presentAttachment(await findRow(db, 'attachments', { id })),
};

export const deleteAttachment = {
  method: 'delete',
  path: '/courses/:courseId/attachments/:attachmentId',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'attachments',
    doneCode: 'not_found',
    asRow: ({ courseId, attachmentId }) => ({ courseId, id: attachmentId }),
    clean: (_tx, { seen }) => ({ courseId: seen.courseId, attachmentId: seen.id }),
  },

  async check({ db }, { courseId, attachmentId: id }) {
    await requireOpenCourse(db, courseId);
    found(await findRow(db, 'attachments', { id, courseId }));
    return { id };
  },

  apply: (tx, { id }) => tx.remove('attachments', { id }),
};
