import * as duplicates from '../controllers/duplicateController.js';
import { get, post } from './route.js';

export default [
  get('/duplicates', 'administer', duplicates.pairs),
  get('/duplicates/:id/:otherId', 'administer', duplicates.compare),
  post('/duplicates/:id/:otherId/dismiss', 'administer', duplicates.dismiss),
];
