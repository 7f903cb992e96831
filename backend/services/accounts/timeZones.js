import { rawTimeZones } from '@vvo/tzdb';

/** Every time zone, with its country's name in `language`. Phones can neither list nor name them: Hermes lacks both. */
export const listTimeZones = (language) => {
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  const items = rawTimeZones
    .map(({ name, countryCode }) => ({ id: name, country: countries.of(countryCode) }))
    .concat({ id: 'UTC', country: null })
    .sort((one, other) => one.id.localeCompare(other.id));
  return { items, total: items.length };
};
