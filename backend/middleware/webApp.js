import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const setHeaders = (res, file) =>
  res.set('Cache-Control', NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');

// The app does its own routing, so every address of a screen gets the same page.
const screenToIndex = (req, _res, next) => {
  if (!/\.\w+$/.test(req.path)) req.url = '/index.html';
  next();
};

/** Serves the app's web build, when there is one. */
export const webApp = () => {
  if (!existsSync(WEB_BUILD)) return Router();
  const options = { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders, dotfiles: 'allow' } };
  return Router().use(screenToIndex, expressStaticGzip(WEB_BUILD, options));
};
