import { MAX_KEY_LENGTH } from '../../common/rules/batches.js';
import { userCan } from '../../common/rules/permissions.js';
import { invalidField, Refusal } from '../../common/rules/refusal.js';
import { siteSeenBy } from '../config/database.js';
import { sendAnswer } from '../controllers/answers.js';
import { readSignIn, readSignInById, touchSignIn } from '../services/accounts/signIns.js';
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

/**
 * `access` is `public`, `signedIn` (a temporary password will do), or a permission: `figures` (it names no student),
 * `read`, `edit` or `administer`.
 */
export const guardsFor = ({ method, access }) => {
  if (access === 'public') return [];
  if (access === 'signedIn') return [identifyUser];
  return [
    identifyUser,
    requireOwnPassword,
    ...(method === 'get' ? [] : [repeatStoredAnswer]),
    requirePermission(access),
  ];
};
