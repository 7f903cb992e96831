import fc from 'fast-check';
import { attendanceRate } from '../rules/attendance.js';
import { ageOn, dateIn, isCalendarDate, nextVersion } from '../rules/dates.js';
import { validate } from '../rules/fields.js';
import { studentSchema } from '../rules/students.js';
import { cleanLine, searchKey, searchWords } from '../rules/text.js';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'aÉï’- أحمدَةىء\u200f\ud800') }),
);
const holds = (property) => fc.assert(property, { seed: 1, numRuns: 500 });

it('rounds the attendance rate to one decimal, and has none without marks', () => {
  expect([attendanceRate(2, 1), attendanceRate(1, 15), attendanceRate(0, 3), attendanceRate(0, 0)]).toEqual([
    66.7,
    6.3,
    0,
    null,
  ]);
});

it('tells real dates from the rest', () => {
  expect(['2024-02-29', '2011-12-30', '2023-02-29', '2024-13-01', '2024-1-1'].map(isCalendarDate)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

it('knows each day of a leap year, and no other month or day', () => {
  const twoDigits = Array.from({ length: 100 }, (_, number) => String(number).padStart(2, '0'));
  expect(
    twoDigits.flatMap((month) => twoDigits.map((day) => `2024-${month}-${day}`)).filter(isCalendarDate),
  ).toHaveLength(366);
});

it('cleans a line alike with or without an invisible mark in it', () =>
  holds(fc.property(anyText, (text) => expect(cleanLine(text)).toBe(cleanLine(`\u200f${text}`)))));

it('gives the date in a time zone', () => {
  const zones = ['Pacific/Pago_Pago', 'UTC', 'Pacific/Kiritimati'];
  expect(zones.map((zone) => dateIn(zone, '2027-01-01T10:30:00Z'))).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

it('allows a student from their tenth birthday until the day before they turn 101', () => {
  const allowed = (birthDate) =>
    studentSchema.pick(['birthDate']).isValidSync({ birthDate }, { context: { today: '2027-01-07' } });
  expect(['2017-01-08', '2017-01-07', '1926-01-08', '1926-01-07'].map(allowed)).toEqual([false, true, true, false]);
  expect(ageOn('2025-02-28', '2000-02-29')).toBe(24);
});

it('names every field at fault at once', () => {
  expect(() => validate(studentSchema, { fullName: 'Awa Ba', phone: '12' }, { today: '2027-01-07' })).toThrow(
    expect.objectContaining({
      fieldCodes: {
        gender: 'required',
        birthDate: 'required',
        phone: 'phone_invalid',
        villageId: 'required',
        specialtyId: 'required',
      },
    }),
  );
});

it('moves updatedAt forward even when the clock went back', () => {
  expect(nextVersion('2026-01-01T00:00:00.000Z', '2027-01-01T00:00:00.999Z')).toBe('2027-01-01T00:00:01.000Z');
});

it('cleans any text into a well-formed line that needs no more cleaning', () => {
  holds(
    fc.property(anyText, (text) => {
      expect(cleanLine(text).isWellFormed()).toBe(true);
      expect(cleanLine(cleanLine(text))).toBe(cleanLine(text));
    }),
  );
});

it('finds any name by its own words', () => {
  holds(fc.property(anyText, (name) => searchWords(name).forEach((word) => expect(searchKey(name)).toContain(word))));
});
