import * as items from '../services/referenceService.js';
import { addTrainingFields } from '../services/trainingFields.js';
import { writing } from './answers.js';

export const trainingFields = writing(201, addTrainingFields);

export const create = (table) => writing(201, (tx, { body }) => items.createItem(tx, table, body));
export const update = (table) => writing(200, (tx, { params, body }) => items.updateItem(tx, table, params.id, body));
export const remove = (table) => writing(204, (tx, { params }) => items.deleteItem(tx, table, params.id));
