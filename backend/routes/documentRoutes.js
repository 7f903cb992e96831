import { saveDocument } from '../../common/writes/documents.js';
import * as documents from '../controllers/documentController.js';
import { get, post } from './route.js';

// Signed papers are not for viewers, so even reading one takes `edit`.
export default [
  post(saveDocument.path, saveDocument.access, documents.receive, documents.save),
  get('/students/:id/documents/:kind', 'edit', documents.show),
];
