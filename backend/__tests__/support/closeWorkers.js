import { closeWorkerPools } from '../../config/workers.js';

// Each test file gets pools of its own, whose threads would otherwise pile up.
afterAll(closeWorkerPools);
