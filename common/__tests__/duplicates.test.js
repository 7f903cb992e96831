import { createMatcher, plainlyDifferent } from '../rules/duplicates.js';
import { samePhone } from '../rules/phones.js';

const AWA = { fullName: 'Awa Diallo', gender: 'female', birthDate: '1990-03-04', villageId: 'here' };

const match = (known, typed) => {
  const [forwards, backwards] = [
    [known, typed],
    [typed, known],
  ].map(([first, second]) => {
    const matcher = createMatcher();
    // With neighbours, the village's names are looked up by their sounds.
    for (const fullName of ['Zz 1', 'Zz 2', 'Zz 3']) matcher.remember({ ...AWA, ...first, fullName });
    matcher.remember({ ...AWA, ...first });
    return matcher.meet({ ...AWA, ...second }).length > 0;
  });
  expect(backwards).toBe(forwards);
  return forwards;
};

it.each([
  ['Mohamed Ould Ahmed', 'Mohammed Ahmed'],
  ['Mohamed Lemine Ould Sidi', 'Med. Lemine O/ Sidi'],
  ['Oumoulkhairy Mint Salem', 'أم الخير بنت سالم'],
  ['Oumoulkhairy Salem', 'Oum El Khair Salem'],
  ['Ely Ould Boubacar', 'اعل ولد بوبكر'],
  ['Yacoub Messaoud', 'Yaghoub Messoud'],
  ['Harouna Camara', 'هارون كمارا'],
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
  ['Mokhtar Ould Sidi', 'Moctar Ould Sidi'],
  ['Vatimetou Mint Ely', 'Fatimetou Mint Ely'],
  ['Cheikh Diop', 'Cheick Diop'],
  ['Mohamed Vall', 'محمد فال'],
  ['Sid’Ahmed Ould Baba', 'Sidi Ahmed Ould Baba'],
  ['Sid’Ahmed Ould Baba', 'سيد أحمد ولد بابا'],
  ['Mohamed Lemine Ould Dah', 'محمد الأمين ولد الداه'],
  ['Zeinebou Mint Brahim', 'زينب منت إبراهيم'],
  ['Zeinabou Sow', 'Zeynabou Sow'],
  ['Khadijetou Mint Ahmed', 'خديجة منت أحمد'],
  ['Aichetou Mint Salem', 'عيشة منت سالم'],
  ['Oumoul Khairy Ba', 'أم الخيري با'],
  ['Oum Kelthoum Mint Sidi', 'أم كلثوم منت سيدي'],
  ['Isselmou Ould Mahfoud', 'إسلمو ولد محفوظ'],
  ['M’Bareck Ould Bilal', 'امبارك ولد بلال'],
  ['Abdel Ghader Ould Yahya', 'عبد القادر ولد يحيى'],
  ['Moustapha Gueye', 'مصطفى كي'],
  ['Moustava Ould Ely', 'المصطفى ولد اعلي'],
  ['El Hacen Ould Meissa', 'الحسن ولد ميسه'],
  ['Mariem Mint Messaoud', 'مريم منت مسعود'],
  ['Thierno Diallo', 'Cherno Jallow'],
  ['Ousmane Cissé', 'Usman Ceesay'],
  ['Aboubacar Touré', 'Abou Bakar Toure'],
  ['Boubacar Sy', 'Bubakar Si'],
  ['Souleymane Kane', 'سليمان كان'],
  ['Noureddine Benali', 'نور الدين بن علي'],
  ['Noureddine Benali', 'Nour Eddine Ben Ali'],
  ['Abdoulaye Wade', 'Abdulai Wad'],
  ['Djibril Thiam', 'جبريل تيام'],
  ['Hawa Dia', 'Awa Dia'],
  ['Kadiata Sall', 'Kadiatou Sall'],
  ['Maimouna Ly', 'ميمونة لي'],
  ['Lakhdar Boudiaf', 'الأخضر بوضياف'],
  ['Abderrahmane Ould Nagi', 'عبد الرحمن ولد الناجي'],
  ['Selka Mint Hamoud', 'السالكة منت حمود'],
  ['Tekber Mint Yeslem', 'تكبر منت يسلم'],
  ['Mamadou Diop', 'ممادو جوب'],
  ['Mamadou Diop', 'Mamadu Joop'],
  ['Vadel Ould Taleb', 'فاضل ولد الطالب'],
  ['BOUZID Farid', 'فريد بوزيد'],
  ['Belkacem Zerrouki', 'Belgacem Zerouki'],
  ['Fatoumata Camara', 'Fatumata Kamara'],
  ['Youssouf Coulibaly', 'Yusuf Kulibali'],
  ['Mohameden Ould Babah', 'محمدن ولد باباه'],
  ['Dieynaba Sarr', 'Djeinaba Sar'],
  ['Abdallahi Ould Sidi', 'Abdellahi O/ Sidi'],
  ['Abdallah Sidi', 'Abdullah Sidi'],
  ['Habiboullah Ould Ahmed', 'حبيب الله ولد أحمد'],
  ['Vatma Mint Ely', 'فاطمة بنت علي'],
  ['Demba Soumaré', 'Demba Soumzré'],
  ['Harouna Niang', 'Haoruna Niang'],
])('takes %s and %s of one village and age for one person', (first, second) => {
  expect(match({ fullName: first }, { fullName: second })).toBe(true);
});

it.each([
  ['Mohamed Ould Ahmed', 'Ahmed Ould Mohamed'],
  ['Mohamed Ould Ahmed', 'Mahmoud Ould Ahmed'],
  ['Mohamed Ould Taleb', 'Mohamed Mahmoud Ould Taleb'],
  ['أحمد سالم ولد باه', 'Ahmed Ould Bah'],
  ['Amadou Sow', 'Oumar Amadou Sow'],
  ['Amadou Sow', 'Amadou Sy'],
  ['Amadou Sow', 'Amadou'],
  ['??', '--'],
  ['Mohamed Ould Ahmed', 'محمود ولد أحمد'],
  ['Mahmoud Ould Ahmed', 'محمد ولد أحمد'],
  ['Ahmed Ould Sidi', 'Hamed Ould Sidi'],
  ['Ahmed Ould Sidi', 'Ahmedou Ould Sidi'],
  ['Hassan Sow', 'حسين صو'],
  ['Alassane Sow', 'Alhousseynou Sow'],
  ['Amadou Ba', 'Mamadou Ba'],
  ['Samba Ba', 'Demba Ba'],
  ['Amadou Fall', 'Amadou Tall'],
  ['Amadou Kane', 'Amadou Wane'],
  ['Amadou Diop', 'Amadou Diouf'],
  ['Awa Sy', 'Adama Sy'],
  ['Salem Ould Sidi', 'Yeslem Ould Sidi'],
  ['Aminata Sow', 'Aissata Sow'],
  ['Oumar Ba', 'Amar Ba'],
  ['Moussa Ba', 'Issa Ba'],
  ['Saidou Ba', 'Sadio Ba'],
  ['Khaled Ali', 'Walid Ali'],
  ['Salma Mint Ely', 'Selka Mint Ely'],
  ['Hamady Sow', 'Hamidou Sow'],
  ['Sidi Ould Ely', 'Said Ould Ely'],
  ['Binta Ba', 'Penda Ba'],
  ['سالم ولد أحمد', 'سليم ولد أحمد'],
  ['Abdallahi Ba', 'Abderrahmane Ba'],
  ['Fatou Ba', 'Fanta Ba'],
  ['Ali Ba', 'Alioune Ba'],
  ['Jamal Ba', 'Kamal Ba'],
  ['Karim Ba', 'Akram Ba'],
  ['SOW Amadou', 'SOW Mamadou'],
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

it('takes a looser name only with both the same phone and the same day of birth', () => {
  const known = { fullName: 'Fatoumata Sow', phone: '22246001122' };
  const typed = { fullName: 'Fatou Ndiaye', phone: '46001122', villageId: 'there' };
  expect(match(known, typed)).toBe(true);
  expect(match(known, { ...typed, fullName: 'Fatiumata Sow' })).toBe(true);
  expect(match(known, { ...typed, fullName: 'Coumba Sow' })).toBe(false);
  expect(match(known, { ...typed, villageId: 'here', birthDate: '1990-03-05' })).toBe(false);
  expect(match(known, { ...typed, villageId: 'here', phone: '46001123' })).toBe(false);
});

it.each([
  ['+222 46 00 11 22', '46001122', true],
  ['0022246001122', '22246001122', true],
  ['213550123456', '0550123456', true],
  ['2250701020304', '0701020304', true],
  ['771234567', '671234567', false],
  ['22246001122', '22346001122', false],
  [null, null, false],
])('knows whether %s and %s are one phone', (first, second, isSame) => {
  expect([samePhone(first, second), samePhone(second, first)]).toEqual([isSame, isSame]);
});

it('finds two holders of one national ID plainly different unless their names could be one', () => {
  const differs = (other) => plainlyDifferent({ ...AWA, fullName: 'Aïssata Diallo' }, { ...AWA, ...other });
  expect(differs({ fullName: 'Aissatou Djallo', birthDate: '1975-01-01' })).toBe(false);
  expect(differs({ fullName: 'Aïssata Kane' })).toBe(false);
  expect(differs({ fullName: 'Aïssata Kane', birthDate: '1991-05-05' })).toBe(true);
  expect(differs({ fullName: 'Coumba Diallo' })).toBe(true);
});
