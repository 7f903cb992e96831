import * as links from '../controllers/downloadLinkController.js';
import { post } from './route.js';

export default [post('/download-links', 'read', links.create)];
