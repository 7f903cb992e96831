import { newId } from '../services/ids';
import * as decisions from '../services/offline/review/decisions.js';
import { activeRegister } from './activeRegister';

// What the user can decide for a case under review. Each resolves to whether its writes are still queued.

const carryingOut =
  (decision) =>
  async (...choices) =>
    (await activeRegister()).decide(decision(...choices));

export const discard = carryingOut(decisions.discard);
export const sendAgain = carryingOut(decisions.sendAgain);
export const applyMine = carryingOut(decisions.applyMine);
export const edit = carryingOut(decisions.edit);
export const sameRecord = carryingOut(decisions.sameRecord);
export const changeDate = carryingOut(decisions.changeDate);
export const remedy = carryingOut(decisions.remedy);
export const createAgain = carryingOut((reviewCase, values) => decisions.createAgain(reviewCase, values, newId()));
