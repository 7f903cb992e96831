import { addAttachment } from '../../common/writes/attachments.js';
import { saveDocument } from '../../common/writes/documents.js';
import * as documents from '../controllers/documentController.js';
import { get, post } from './route.js';

// Signed papers are not for viewers, so even reading one takes `edit`.
export default [
  ...[saveDocument, addAttachment].map((write) =>
    post(write.path, write.access, documents.receive, documents.saving(write)),
  ),
  get('/students/:id/documents/:kind', 'edit', documents.show),
  get('/courses/:courseId/attachments/:attachmentId', 'edit', documents.showAttachment),
];
