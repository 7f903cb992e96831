import { formatter } from '../../common/locales/format.js';
import { tidyTyped, typedToDay } from '../services/typedDate';

test.each([
  ['en', 'dateRange', ['2027-01-04', '2027-01-09'], '4–9 Jan 2027'],
  ['fr', 'dateRange', ['2027-01-28', '2027-02-02'], '28 janv. – 2 févr. 2027'],
  ['en', 'dateRange', ['2026-12-28', '2027-01-02'], '28 Dec 2026 – 2 Jan 2027'],
  ['ar', 'date', ['2027-01-07'], '7 يناير 2027'],
  ['en', 'date', [null], '–'],
  ['ar', 'number', [1284], '1,284'],
  ['en', 'percent', [75], '75.0%'],
  ['en', 'percent', [0], '0.0%'],
  ['en', 'percent', [null], '–'],
  ['fr', 'fileSize', [2_400_000], '2,3 Mo'],
  ['en', 'birth', [{ birthDate: '1994-07-01', birthYearOnly: true }], '1994'],
])('%s writes the %s of %j as %s', (language, kind, values, text) => {
  expect(formatter(language)[kind](...values)).toBe(text);
});

test.each([
  ['25031994', '1994-03-25'],
  ['5.3.1994', '1994-03-05'],
  ['٢٥/٠٣/١٩٩٤', '1994-03-25'],
  ['1994-03-25', '1994-03-25'],
  ['31/02/1994', null],
  ['25/03/94', null],
  ['', null],
])('the typed date "%s" is %s', (typed, day) => {
  expect(typedToDay(tidyTyped(typed))).toBe(day);
});
