import { activeRegister } from './activeRegister';

// A draft is a safety net. If storage fails, the form still has what was typed and saving it says so.
const quietly =
  (method) =>
  (...args) =>
    activeRegister()
      .then((register) => register[method](...args))
      .catch(() => undefined);

export const loadDraft = quietly('loadDraft');
export const keepDraft = quietly('keepDraft');
export const dropDraft = quietly('dropDraft');
