// A calendar date is a YYYY-MM-DD string and an instant is an ISO string in UTC, so both sort and compare as text.

const dayFormats = new Map();

const dayFormat = (timeZone) => {
  if (!dayFormats.has(timeZone)) {
    dayFormats.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
    );
  }
  return dayFormats.get(timeZone);
};

export const isTimeZone = (name) => {
  try {
    return Boolean(dayFormat(name));
  } catch {
    return false;
  }
};

export const dateIn = (timeZone, instant) => {
  const [month, day, year] = dayFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
};

// Checked in UTC: some zones have skipped whole days.
export const isCalendarDate = (text) =>
  /^[12]\d{3}-(0[1-9]|1[0-2])-(?!00)\d\d$/.test(text) &&
  (text.slice(8) <= '28' || new Date(text).getUTCDate() === Number(text.slice(8)));

export const ageOn = (date, birthDate) =>
  date.slice(0, 4) - birthDate.slice(0, 4) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

export const daysAfter = (date, days) => new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** How many days a course lasts, its first and last included. */
export const daysOf = ({ startDate, endDate }) => (Date.parse(endDate) - Date.parse(startDate)) / 86_400_000 + 1;

/** The next `updatedAt`. It is later than the last even when the clock has gone back. */
export const nextVersion = (now, previous) =>
  !previous || now > previous ? now : new Date(Date.parse(previous) + 1).toISOString();

/** YYYYMMDD, so that an age is a subtraction. */
export const dayNumber = (date) => (date.slice(0, 4) * 10_000 + date.slice(5, 7) * 100 + Number(date.slice(8))) | 0;
