import { REFERENCE_TABLES } from '../../common/rules/reference.js';
import * as items from '../controllers/referenceController.js';
import { del, get, post, put } from './route.js';

export default [
  get('/reference', 'read', items.all),
  post('/specialties/training-fields', 'administer', items.trainingFields),
  ...REFERENCE_TABLES.flatMap((table) => [
    get(`/${table}`, 'read', items.list(table)),
    post(`/${table}`, 'administer', items.create(table)),
    get(`/${table}/:id`, 'read', items.show(table)),
    put(`/${table}/:id`, 'administer', items.update(table)),
    del(`/${table}/:id`, 'administer', items.remove(table)),
  ]),
];
