import { object, string } from 'yup';
import { LANGUAGES } from '../locales/index.js';
import { choice, email, flag, fullEmail, personName, references, text, wholeNumber } from './fields.js';
import { ROLES } from './permissions.js';
import { settingsSchema } from './settings.js';
import { cleanLine, latinDigits } from './text.js';

export const CODE_LENGTH = 8;
export const PIN_LENGTH = 6;
export const CODE_MINUTES = 15;
export const USUAL_MAIL_PORTS = { starttls: 587, tls: 465, none: 25 };

// bcrypt ignores what follows 72 bytes, which is 36 Arabic letters.
const fitsBcrypt = (typed = '') => new TextEncoder().encode(typed).length <= 72;

export const password = () =>
  string().strict().required().min(8, 'password_short').test('bytes', 'password_long', fitsBcrypt);

const secret = () => string().strict().nullable().max(1000);

export const languageSchema = object({
  lang: choice(LANGUAGES)
    .transform((lang) => lang ?? 'en')
    .default('en'),
});

export const deviceSchema = object({ device: text().max(200), sharedComputer: flag(false), previousToken: secret() });

export const signInSchema = deviceSchema.shape({ email: email().required(), password: secret().required() });

/** A token without half of its signature: it opens nothing, but shows which sign-in its holder may end. */
export const stubOf = (token) => token.slice(0, -21);

export const lateSignOutSchema = object({ stub: secret().required() });

export const userSchema = object({
  name: personName(),
  role: choice(ROLES).required(),
  active: flag(true),
  regionIds: references(100),
  figuresOnly: flag(false).test(
    'viewer',
    'figures_only_viewer',
    (isOn, { parent }) => !isOn || parent.role === 'viewer',
  ),
});

export const temporaryPasswordSchema = object({ password: password() });

export const newUserSchema = userSchema.omit(['active']).shape({ email: fullEmail().required(), password: password() });

export const ownPasswordSchema = object({ password: secret().required() });

export const pinSchema = object({
  pin: text((typed) => latinDigits(cleanLine(typed)))
    .required()
    .matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'pin_length'),
});

export const pinChangeSchema = ownPasswordSchema.concat(pinSchema);

export const passwordChangeSchema = object({
  currentPassword: secret().required(),
  newPassword: password().test('new', 'password_unchanged', (typed, { parent }) => typed !== parent.currentPassword),
});

export const organisationSchema = settingsSchema
  .pick(['timeZone'])
  .shape({ organisationName: settingsSchema.fields.organisationName.required() });

export const setupSchema = newUserSchema.omit(['role', 'regionIds', 'figuresOnly']).concat(organisationSchema);

export const codeRequestSchema = languageSchema.shape({ email: email().required() });

export const codeSchema = object({
  email: email().required(),
  code: text((typed) => latinDigits(cleanLine(typed)).replace(/[\s-]/g, ''))
    .required()
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'recovery_code_length'),
});

export const recoverySchema = codeSchema.shape({ newPassword: password() });

export const mailSettingsSchema = object({
  host: text((name) => cleanLine(name).toLowerCase())
    .required()
    .max(253)
    .matches(/^([\w.-]+|[\da-f]*(:[\da-f]*){2,})$/, 'mail_host_invalid'),
  port: wholeNumber(1, 65535, 'mail_port_range').required(),
  security: choice(Object.keys(USUAL_MAIL_PORTS)).required().default('starttls'),
  username: text().max(200),
  password: secret(),
  sender: fullEmail().required(),
});

// People type "sanara.example.org", or paste the address of a page.
const asOrigin = (typed) =>
  latinDigits(cleanLine(typed))
    .toLowerCase()
    .replace(/^(?!\w+:\/\/)(?=.)/, 'https://')
    .replace(/^(\w+:\/\/[^/?#]+).*/, '$1');

export const serverAddressSchema = object({
  address: text(asOrigin)
    .required()
    .matches(/^https?:\/\/[^\s/@]+$/, 'address_invalid'),
});
