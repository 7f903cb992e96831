import { findRow } from '../../common/queries/rows.js';
import { getSettings } from '../../common/queries/settings.js';
import { validate } from '../../common/rules/fields.js';
import { settingsSchema } from '../../common/rules/settings.js';

/** Changes the settings named in `input`, and leaves the others. */
export const changeSettings = async (tx, input) => {
  const current = await getSettings(tx.db);
  const settings = validate(settingsSchema, { ...current, ...input });
  for (const id of Object.keys(settings).filter((name) => settings[name] !== current[name])) {
    const [stored, value] = [await findRow(tx.db, 'settings', { id }), JSON.stringify(settings[id])];
    if (stored) await tx.update('settings', stored, { value });
    else await tx.insert('settings', [{ id, value }]);
  }
  return settings;
};
