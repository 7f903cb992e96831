import * as duplicates from '../controllers/duplicateController.js';
import { get, post, del } from './route.js';

export default [
  get('/duplicates', 'administer', duplicates.pairs),
  get('/duplicates/:id/:otherId', 'administer', duplicates.compare),
  post('/duplicates/:id/:otherId/dismiss', 'administer', duplicates.dismiss),
  del('/duplicates/:id/:otherId/dismiss', 'administer', duplicates.undismiss),
  post('/duplicates/:id/:otherId/flag', 'edit', duplicates.flag),
];
