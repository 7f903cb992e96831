import { Router } from 'express';
import * as page from '../controllers/verifyPageController.js';
import { limitVerifications } from '../middleware/rateLimits.js';

/** The public page that a certificate's QR code opens, and the form for a code typed by hand. */
export const verifyRouter = () => Router().get('/{:code}', limitVerifications, page.show).use(page.explainFailure);
