import * as uploads from '../controllers/uploadController.js';
import { put } from './route.js';

export default [put('/uploads/:id', 'edit', uploads.receivePiece)];
