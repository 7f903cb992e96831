import { MAX_KEY_LENGTH } from '../../common/rules/batches.js';
import { userCan } from '../../common/rules/permissions.js';
import { invalidField, Refusal } from '../../common/rules/refusal.js';
import { siteSeenBy } from '../config/database.js';
import { sendAnswer } from '../controllers/answers.js';
import { readSignIn, readSignInById, touchSignIn } from '../services/accounts/signIns.js';
import { findDataKey, isDataKey } from '../services/dataOut/dataKeys.js';
import { redeemLink } from '../services/downloads/downloadLinks.js';
import { findAnswer } from '../services/writes/storedAnswers.js';

// A download link only stands in for the token, so the route's own checks still follow.
const identifyUser = async (req, _res, next) => {
  req.ticket = req.method === 'GET' && req.query.ticket;
  const identity = req.ticket
    ? await readSignInById(req.site, await redeemLink(req.site, req.originalUrl))
    : await readSignIn(req.site, req.get('Authorization')?.replace(/^Bearer /i, ''));
  Object.assign(req, identity, { site: await siteSeenBy(req.site, identity.user) });
  touchSignIn(req.site, req.signIn, 'lastUsedAt');
  next();
};

const requireOwnPassword = (req, _res, next) => {
  if (req.user.mustChangePassword) throw new Refusal(403, 'password_change_required');
  next();
};

// Before the role is checked: a clerk who has since become a viewer must still learn that their write landed.
const repeatStoredAnswer = async (req, res, next) => {
  req.writeKey = req.get('Idempotency-Key');
  if (req.writeKey?.length > MAX_KEY_LENGTH) throw invalidField('Idempotency-Key', 'too_long');
  const stored = await findAnswer(req.site.reader, req);
  if (stored) sendAnswer(res, req.user.figuresOnly ? { ...stored, body: {} } : stored);
  else next();
};

const requirePermission = (permission) => (req, _res, next) => {
  // A device that hears `figuresOnly` gives up its copy.
  if (!userCan(req.user, permission))
    throw new Refusal(403, 'forbidden', req.user.figuresOnly ? { figuresOnly: true } : {});
  next();
};

const secretIn = (authorization = '') => {
  const [scheme, value = ''] = authorization.split(' ');
  const isBasic = scheme.toLowerCase() === 'basic';
  return { isBasic, secret: isBasic ? Buffer.from(value, 'base64').toString().split(':').at(-1).trim() : value };
};

const identifyDataKey = async (req, res, next) => {
  const { isBasic, secret } = secretIn(req.get('Authorization'));
  if (req.query.ticket || (secret && !isBasic && !isDataKey(secret))) return next();
  // Excel sends its password only once it is asked for one.
  res.set('WWW-Authenticate', 'Basic realm="Sanara", charset="UTF-8"');
  req.dataKey = await findDataKey(req.site.reader, secret);
  res.removeHeader('WWW-Authenticate');
  const { regionIds, withNames } = req.dataKey;
  req.site = await siteSeenBy(req.site, { role: 'viewer', regionIds, figuresOnly: !withNames });
  next();
};

const unlessDataKey = (guard) => (req, res, next) => (req.dataKey ? next() : guard(req, res, next));

/**
 * `access` is `public`, `signedIn` (a temporary password will do), or a permission: `figures` (it names no student),
 * `read`, `edit` or `administer`. `data` is `read`, or else a data key.
 */
export const guardsFor = ({ method, access }) => {
  if (access === 'public') return [];
  if (access === 'data') return [identifyDataKey, ...guardsFor({ method, access: 'read' }).map(unlessDataKey)];
  if (access === 'signedIn') return [identifyUser];
  return [
    identifyUser,
    requireOwnPassword,
    ...(method === 'get' ? [] : [repeatStoredAnswer]),
    requirePermission(access),
  ];
};
