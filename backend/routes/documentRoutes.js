import * as documents from '../controllers/documentController.js';
import { del, get, post } from './route.js';

// Signed papers are not for viewers, so even reading one takes `edit`.
export default [
  post('/students/:id/documents/:kind', 'edit', documents.receive, documents.save),
  get('/students/:id/documents/:kind', 'edit', documents.show),
  del('/students/:id/documents/:kind', 'edit', documents.remove),
];
