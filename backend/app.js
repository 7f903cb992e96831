import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { Refusal } from '../common/rules/refusal.js';
import { answerError, refuseUnknownRoute } from './middleware/errors.js';
import { webApp } from './middleware/webApp.js';
import { apiRouter } from './routes/index.js';
import { verifyRouter } from './routes/verifyRouter.js';

const PAGE_POLICY = {
  // SQLite runs as WebAssembly in the browser, and documents are previewed from blobs.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  // An office may reach its server over plain http.
  upgradeInsecureRequests: null,
};

// Devices correct their clock by this header, and take a reply without it for a captive portal's.
const markAsOurs = (req, res, next) => {
  res.set({ 'Sanara-Time': Date.now(), 'Cache-Control': 'no-store' });
  next();
};

// Android drops Content-Encoding from a body that the app has compressed.
const restoreEncoding = ({ headers }, _res, next) => {
  if (headers['sanara-encoding']) headers['content-encoding'] = headers['sanara-encoding'];
  next();
};

// Reads go on, so that what is left can still be exported.
const requireData = ({ method, path, site }, _res, next) => {
  const needsData = !['GET', 'HEAD'].includes(method) || path === '/health';
  if (needsData && !site.hasItsData()) throw new Refusal(503, 'data_missing');
  next();
};

export const createApp = (site) => {
  const app = express();
  app.request.site = site;
  app.disable('x-powered-by').disable('etag').set('trust proxy', site.config.trustProxy);

  app.use(
    '/api',
    helmet.noSniff(),
    // Any origin may call: requests carry a bearer token, never a cookie.
    cors({ exposedHeaders: '*', maxAge: 86_400 }),
    markAsOurs,
    requireData,
    compression(),
    restoreEncoding,
    apiRouter(),
    refuseUnknownRoute,
  );
  app.use(helmet({ contentSecurityPolicy: { directives: PAGE_POLICY } }));
  app.use('/verify', verifyRouter());
  // For certificates that were printed with a screen's address as the public one.
  app.get('/*screen/verify{/:code}', ({ params }, res) =>
    res.redirect(`/verify/${encodeURIComponent(params.code ?? '')}`),
  );
  app.use(webApp(), refuseUnknownRoute);
  app.use(answerError);
  return app;
};
