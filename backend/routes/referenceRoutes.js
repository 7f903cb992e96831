import { REFERENCE_TABLES } from '../../common/rules/reference.js';
import * as items from '../controllers/referenceController.js';
import { del, post, put } from './route.js';

export default [
  post('/specialties/training-fields', 'administer', items.trainingFields),
  ...REFERENCE_TABLES.flatMap((table) => [
    post(`/${table}`, 'administer', items.create(table)),
    put(`/${table}/:id`, 'administer', items.update(table)),
    del(`/${table}/:id`, 'administer', items.remove(table)),
  ]),
];
