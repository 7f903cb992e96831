import { execFileSync } from 'node:child_process';

// A process reads its time zone once, so each zone gets its own.
const writtenIn = (timeZone, expression) => {
  const script = `import { formatter } from '${new URL('../locales/format.js', import.meta.url)}';
    const format = formatter('en');
    console.log(JSON.stringify(${expression}));`;
  const options = { env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', script], options));
};

test.each(['Pacific/Kiritimati', 'Pacific/Apia', 'Pacific/Pago_Pago'])(
  'a calendar date reads the same in %s, even one that the zone skipped',
  (timeZone) => {
    const dates = `[
      format.date('1994-12-31'),
      format.month('1994-12-31'),
      format.weekdayDate('2011-12-30'),
      format.dateRange('2011-12-30', '2011-12-31'),
    ]`;
    expect(writtenIn(timeZone, dates)).toEqual(['31 Dec 1994', 'Dec 1994', 'Fri 30 Dec', '30–31 Dec 2011']);
  },
);

test('an instant reads in the time of the device', () => {
  expect(writtenIn('Pacific/Kiritimati', `format.dateTime('2027-01-07T12:05:00.000Z')`)).toBe('8 Jan 2027 · 02:05');
});
