import { withoutMarks } from '../locales/direction.js';
import { translator } from '../locales/index.js';

const english = (key, values) => withoutMarks(translator('en')(key, values));

/**
 * A request turned down for a reason that the user can act on. `code` is a key under `errors` in the locales.
 * `details` may hold `values` for that text, `fieldCodes`, the server's `current` copy, or the `rows` at fault.
 */
export class Refusal extends Error {
  constructor(status, code, details = {}) {
    super(english(`errors.${code}`, details.values));
    Object.assign(this, details, { status, code });
  }

  toJSON() {
    const { status, code, ...details } = this;
    const fields = Object.entries(details.fieldCodes ?? {}).map(([field, fault]) => [
      field,
      english(`errors.${fault}`),
    ]);
    return {
      code,
      message: this.message,
      ...(fields.length > 0 && { fields: Object.fromEntries(fields) }),
      ...details,
    };
  }
}

export const invalidField = (field, code) => new Refusal(400, code, { fieldCodes: { [field]: code } });

export const conflictOnField = (field, code) => new Refusal(409, code, { fieldCodes: { [field]: code } });

export const found = (record) => {
  if (!record) throw new Refusal(404, 'not_found');
  return record;
};

/** Refuses an edit that was made on an older copy than `current`. */
export const requireVersion = (current, updatedAt) => {
  if (typeof updatedAt !== 'string') throw invalidField('updatedAt', 'version_required');
  if (updatedAt !== current.updatedAt) throw new Refusal(409, 'updated_elsewhere', { current });
};

/** The same for what has no `updatedAt`: refuses if a value that the sender has `seen` is no longer the `current` one. */
export const requireAsSeen = (current, seen) => {
  const isOutdated = (name) => seen?.[name] !== undefined && seen[name] !== current[name];
  if (Object.keys(current).some(isOutdated)) throw new Refusal(409, 'updated_elsewhere', { current });
};
