import { createMatcher } from '../rules/duplicates.js';

const AWA = { fullName: 'Awa Diallo', gender: 'female', birthDate: '1990-03-04', villageId: 'here' };

const match = (known, typed) => {
  const [forwards, backwards] = [
    [known, typed],
    [typed, known],
  ].map(([first, second]) => {
    const matcher = createMatcher();
    matcher.remember({ ...AWA, ...first });
    return matcher.meet({ ...AWA, ...second }).length > 0;
  });
  expect(backwards).toBe(forwards);
  return forwards;
};

it.each([
  ['Mohamed Ould Ahmed', 'Mohammed Ahmed'],
  ['Mohamed Lemine Ould Sidi', 'Med. Lemine O/ Sidi'],
  ['Mouhamed Sy', 'SY Muhammad'],
  ['Fatimetou Mint Salem', 'Fatma M/Salem'],
  ['Aïssata Diallo', 'Aissata Amadou Djallo'],
  ['Coumba N’Diaye', 'Koumba N Diaye'],
  ['Ousmane Cheikh', 'Usman Sheikh'],
  ['فاطمة منت أحمد', 'فاطمه بنت احمد'],
  ['عبد الله ولد الشيخ', 'عبدالله الشيخ'],
  ['محمد ولد المختار', 'Mohamed Ould El Mokhtar'],
  ['خديجة منت سالم', 'Khadija Mint Salem'],
  ['عبد الله ولد سيدي', 'Abdallahi Ould Sidi'],
])('takes %s and %s of one village and age for one person', (first, second) => {
  expect(match({ fullName: first }, { fullName: second })).toBe(true);
});

it.each([
  ['Mohamed Ould Ahmed', 'Ahmed Ould Mohamed'],
  ['Mohamed Ould Ahmed', 'Mahmoud Ould Ahmed'],
  ['Amadou Sow', 'Oumar Amadou Sow'],
  ['Amadou Sow', 'Amadou Sy'],
  ['Amadou Sow', 'Amadou'],
  ['??', '--'],
])('tells %s from %s', (first, second) => {
  expect(match({ fullName: first }, { fullName: second })).toBe(false);
});

it('needs more than a name: a village, a phone or the day of birth', () => {
  const elsewhere = { villageId: 'there', birthDate: '1990-11-11' };
  const yearOnly = { birthDate: '1990-07-01', birthYearOnly: true };
  expect(match({}, elsewhere)).toBe(false);
  expect(match(yearOnly, { ...elsewhere, ...yearOnly })).toBe(false);
  expect(match({ phone: '22000001' }, { ...elsewhere, phone: '22000001' })).toBe(true);
  expect(match({}, { villageId: 'there' })).toBe(true);
});

it('tells namesakes of one village apart by age, gender or national ID, once those are known', () => {
  expect([{ birthDate: '1992' }, { birthDate: '19' }, { gender: null }].map((typed) => match({}, typed))).toEqual([
    true,
    true,
    true,
  ]);
  expect([{ birthDate: '1993' }, { gender: 'male' }].map((typed) => match({}, typed))).toEqual([false, false]);
  expect(match({ nationalId: '1' }, { nationalId: '2' })).toBe(false);
});
