import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { stubOf } from '../../../common/rules/accounts.js';
import { digestOf } from './digest.js';

/** A token only names its sign-in. */
export const tokenFor = (site, signInId) => jwt.sign({}, site.tokenKey, { jwtid: signInId });

const idIn = (readClaims) => {
  try {
    return String(readClaims().jti);
  } catch {
    return null;
  }
};

// A token carries no expiry, so its signature need be checked only once.
const verifiedTokens = new LRUCache({ max: 1000 });

export const signInIdOf = ({ tokenKey }, token) => {
  const known = verifiedTokens.get(token);
  if (known?.tokenKey === tokenKey) return known.id;
  const id = idIn(() => jwt.verify(token, tokenKey, { algorithms: ['HS256'] }));
  if (id) verifiedTokens.set(token, { tokenKey, id });
  return id;
};

export const unverifiedSignInIdOf = (token) => idIn(() => jwt.decode(token));

export const signInIdOfStub = (site, stub) =>
  idIn(() => {
    const claims = jwt.decode(stub);
    return digestOf(site, stub) === digestOf(site, stubOf(jwt.sign(claims, site.tokenKey))) ? claims : null;
  });
