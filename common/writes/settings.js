import { getSettings } from '../queries/settings.js';
import { validate } from '../rules/fields.js';
import { requireAsSeen } from '../rules/refusal.js';
import { settingsSchema } from '../rules/settings.js';

/** Changes the settings that it is given, and leaves the others. */
export const changeSettings = {
  method: 'put',
  path: '/settings',
  status: 200,
  access: 'administer',
  schema: settingsSchema,

  async check({ db }, { seen, ...input }) {
    const current = await getSettings(db);
    requireAsSeen(current, seen);
    const settings = validate(settingsSchema, { ...current, ...input }, { storedPublicUrl: current.publicUrl });
    return Object.fromEntries(Object.entries(settings).filter(([name, value]) => value !== current[name]));
  },

  async apply(tx, changed) {
    for (const [id, setting] of Object.entries(changed)) {
      const value = JSON.stringify(setting);
      if (!(await tx.updateIfThere('settings', { id }, { value }))) await tx.insert('settings', [{ id, value }]);
    }
  },

  answer: ({ db }) => getSettings(db),
};
