import { object } from 'yup';
import { isTimeZone } from './dates.js';
import { flag, paragraph, text, wholeNumber, youthAges } from './fields.js';
import { cleanLine } from './text.js';
import { hasKnownPlaceholders, MAX_UNDERTAKING_LINES } from './undertakings.js';

// An address copied from the browser's bar goes on with one of these, and a QR code under it would open the app.
const PAGES =
  'api|courses|duplicates|follow-ups|help|history|import|kits|new-password|recover|reports|review|settings|setup|sign-in|students|sync|teachers|to-do|verify';
const PAGE_ADDRESS = new RegExp(`^https?://.+/(${PAGES})(/|$)`, 'i');

// One that is already stored must not stop other settings from being saved.
const isServerAddress = (address, { options }) =>
  address === options.context?.storedPublicUrl || !PAGE_ADDRESS.test(address);

const undertaking = () =>
  paragraph()
    .max(5000, 'undertaking_length')
    .test('lines', 'undertaking_length', (words) => !words || words.split('\n').length <= MAX_UNDERTAKING_LINES)
    .test('placeholders', 'placeholder_unknown', (words) => !words || hasKnownPlaceholders(words));

export const settingsSchema = object({
  organisationName: text().max(150),
  timeZone: text().required().max(64).test('zone', 'time_zone_invalid', isTimeZone).default('UTC'),
  publicUrl: text((address) => cleanLine(address).replace(/\/+$/, ''))
    .max(200)
    .matches(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, 'address_invalid')
    .test('server', 'address_of_page', isServerAddress),
  completionPercent: wholeNumber(1, 100, 'percent_range').required().default(75),
  youthMinAge: youthAges.youthMinAge.required().default(15),
  youthMaxAge: youthAges.youthMaxAge.required().default(35),
  followUpEnabled: flag(false),
  followUpDays: wholeNumber(1, 1825, 'days_range').required().default(180),
  lockMinutes: wholeNumber(1, 480, 'lock_minutes_range').required().default(30),
  signatoryName: text().max(100),
  signatoryTitle: text().max(150),
  undertakingAr: undertaking(),
  undertakingFr: undertaking(),
  undertakingEn: undertaking(),
});

export const DEFAULT_SETTINGS = settingsSchema.getDefault();
