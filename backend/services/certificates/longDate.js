const OPTIONS = { dateStyle: 'long', timeZone: 'UTC', numberingSystem: 'latn' };

/** Gives the function that writes a date in full, as formal papers do. */
export const longDateIn = (language) => {
  const { format } = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, OPTIONS);
  return (date) => format(new Date(date)).replace(/^1 /, language === 'fr' ? '1er ' : '1 ');
};
