import { object, string } from 'yup';
import { choice, email, personName, text } from './fields.js';
import { ROLES } from './permissions.js';
import { settingsSchema } from './settings.js';

// bcrypt ignores what follows 72 bytes, which is 36 Arabic letters.
const fitsBcrypt = (typed = '') => new TextEncoder().encode(typed).length <= 72;

export const password = () =>
  string().strict().required().min(8, 'password_short').test('bytes', 'password_long', fitsBcrypt);

export const signInSchema = object({
  email: email().required(),
  password: string().strict().required().max(1000),
  device: text().max(200),
});

export const newUserSchema = object({
  email: email().required(),
  name: personName(),
  role: choice(ROLES).required(),
  password: password(),
});

export const setupSchema = newUserSchema.omit(['role']).shape({
  organisationName: settingsSchema.fields.organisationName.required(),
  timeZone: settingsSchema.fields.timeZone,
});
