const lists = new Map();

const placeNameOf = (timeZone, language) =>
  new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;

/** Every time zone, named in `language`. Phones cannot list them: Hermes has no Intl.supportedValuesOf. */
export const listTimeZones = (language) => {
  if (!lists.has(language)) {
    const ids = new Set(['UTC', ...Intl.supportedValuesOf('timeZone')]);
    const items = [...ids].map((id) => ({ id, name: placeNameOf(id, language) }));
    lists.set(language, { items, total: items.length });
  }
  return lists.get(language);
};
