import { permissionToRead, SHARED_READS } from '../../common/queries/index.js';
import { MAX_BATCH_BYTES } from '../../common/rules/batches.js';
import * as register from '../controllers/registerController.js';
import { limitLookups } from '../middleware/rateLimits.js';
import { JSON_WRITES } from '../services/sync/writeBatch.js';
import { del, get, post } from './route.js';

export default [
  ...JSON_WRITES.map((write) => ({ ...write, handlers: [register.write(write)] })),
  ...Object.keys(SHARED_READS).map((path) => get(path, permissionToRead(path), register.read(path))),
  { ...post('/writes', 'edit', register.writeBatch), bodyLimit: MAX_BATCH_BYTES },
  post('/students/lookup', 'edit', limitLookups, register.lookUp),
  get('/writes/:key', 'read', register.showAnswer),
  del('/writes/:key', 'edit', register.withdraw),
  post('/writes/:key/seal', 'read', register.seal),
];
