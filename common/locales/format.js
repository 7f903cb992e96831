import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { isCalendarDate } from '../rules/dates.js';
import { isolate, joinInOrder } from './direction.js';
import { translator } from './index.js';

const NOTHING = '–';
const MINUTE = 60_000;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

// Arabic takes English numbers, which keeps its digits 0–9.
const CONVENTIONS = {
  ar: { locale: ar, numbers: 'en', names: 'wide', percent: '%' },
  fr: { locale: fr, numbers: 'fr', names: 'abbreviated', percent: '\u00A0%' },
  en: { locale: enUS, numbers: 'en', names: 'abbreviated', percent: '%' },
};

/** Reads YYYY-MM-DD as local midnight, where `new Date` would take UTC and shift the day. */
export const toDate = (value) => (typeof value === 'string' ? parseISO(value) : new Date(value ?? NaN));

export const toDay = (date) => lightFormat(date, 'yyyy-MM-dd');

const ifDate = (show) => (value) => {
  const date = toDate(value);
  return isValid(date) ? show(date) : NOTHING;
};

// A calendar date never passes through the device's time zone, which may have skipped that day.
const ifDay = (show) => (value) =>
  isCalendarDate(value) ? show(new Date(value)) : ifDate((moment) => show(new Date(toDay(moment))))(value);

const ifNumber = (show) => (value) => (value == null ? NOTHING : show(value));

/** How one language writes dates and figures. A missing value shows as a dash. */
export const formatter = (language) => {
  const { locale, numbers, names, percent } = CONVENTIONS[language];
  const t = translator(language);
  const naming = { width: names, context: 'formatting' };
  const day = (midnightUtc) => midnightUtc.getUTCDate();
  const weekday = (midnightUtc) => locale.localize.day(midnightUtc.getUTCDay(), naming);
  const month = (midnightUtc) => locale.localize.month(midnightUtc.getUTCMonth(), naming);
  const year = (midnightUtc) => midnightUtc.getUTCFullYear();
  const dateAs = (...words) => ifDay((midnightUtc) => words.map((word) => word(midnightUtc)).join(' '));
  const plain = new Intl.NumberFormat(numbers, { maximumFractionDigits: 1 });
  const oneDecimal = new Intl.NumberFormat(numbers, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const hundredths = new Intl.NumberFormat(numbers, { maximumFractionDigits: 2 });
  const date = dateAs(day, month, year);

  return {
    date,
    weekdayDate: dateAs(weekday, day, month),
    month: dateAs(month, year),
    monthName: (number) => locale.localize.month(number - 1, { width: 'wide' }),
    dateTime: ifDate((moment) => `${date(moment)} · ${lightFormat(moment, 'HH:mm')}`),
    dateRange: (start, end) => {
      if (!start || !end || start === end) return date(start || end);
      if (start.slice(0, 7) === end.slice(0, 7)) return `${dateAs(day)(start)}–${date(end)}`;
      const isSameYear = start.slice(0, 4) === end.slice(0, 4);
      return `${isSameYear ? dateAs(day, month)(start) : date(start)} – ${date(end)}`;
    },
    relative: ifDate((moment) =>
      Math.abs(Date.now() - moment) < MINUTE
        ? t('units.justNow')
        : formatDistanceStrict(moment, Date.now(), { locale, addSuffix: true }),
    ),
    birth: ({ birthDate, birthYearOnly }) => (birthYearOnly ? dateAs(year) : date)(birthDate),
    number: ifNumber((value) => plain.format(value)),
    decimal: ifNumber((value) => oneDecimal.format(value)),
    score: ifNumber((value) => hundredths.format(value)),
    gain: ifNumber((value) => isolate((value > 0 ? '+' : '') + hundredths.format(value), language)),
    percent: ifNumber((value) => oneDecimal.format(value) + percent),
    fileSize: ifNumber((bytes) =>
      bytes < MEGABYTE
        ? t('units.kilobytes', { size: plain.format(Math.ceil(bytes / KILOBYTE)) })
        : t('units.megabytes', { size: plain.format(bytes / MEGABYTE) }),
    ),
    isolated: (value) => isolate(value, language),
    parts: (...parts) => joinInOrder(parts.filter(Boolean), ' · ', language),
  };
};
