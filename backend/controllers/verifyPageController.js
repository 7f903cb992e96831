import { LANGUAGES } from '../../common/locales/index.js';
import { verifyCertificate } from '../../common/queries/certificates.js';
import { verifyPage } from '../views/verifyPage.js';

const HEADERS = {
  // A stored copy would go on saying "valid" after a revocation.
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'X-Robots-Tag': 'noindex, nofollow',
};

const languageOf = (req) =>
  LANGUAGES.includes(req.query.lang) ? req.query.lang : req.acceptsLanguages('en', 'fr', 'ar') || 'en';

const sendPage = (req, res, content) =>
  res.set(HEADERS).send(verifyPage(languageOf(req), { ...content, typedCode: req.query.code }));

// The form comes back to whichever address showed it, so a typed code outranks the one in the path.
export const show = async (req, res) => {
  const code = String(req.query.code ?? req.params.code ?? '');
  const certificate = code && (await verifyCertificate(req.site.reader, { code }));
  sendPage(req, res, { certificate });
};

export const explainFailure = (error, req, res, next) => {
  if (error.status === 429) sendPage(req, res.status(429), { failure: 'errors.too_many_requests' });
  else if (error.status < 500) sendPage(req, res.status(404), { failure: 'verify.unknown' });
  else next(error);
};
