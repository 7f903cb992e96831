import fc from 'fast-check';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { ageOn, daysAfter } from '../../common/rules/dates.js';
import { recogniseHeadings } from '../services/imports/tables/headings.js';
import { readBirth } from '../services/imports/values/births.js';
import { backendPerFile } from './support/backend.js';
import { addLists, causesOf, HEADINGS, line, noticesOf, sendFile } from './support/importFiles.js';

const backend = backendPerFile();
beforeAll(() => addLists(backend));

const preview = (rows, options, headings = HEADINGS) =>
  bodyOf(sendFile(backend.clerk, 'students', [headings, ...rows.map(line)], options, { preview: true }));

describe('headings', () => {
  test.each([
    ['Nom et prénoms|Genre|Né(e) le|N° CNI|Contact', 'fullName|gender|birthDate|nationalId|phone'],
    ['N°|NOM|Prénom(s)|Sexe (H/F)|Lieu et date de naissance', '|familyName|givenName|gender|birthDate'],
    ['Participant Name|Age|ADM1|adm2_name|ADM3_PCODE|ADM4', 'fullName|age|state|department||village'],
    ['Name|Surname|fullname2|birthDate|national_id', 'givenName|familyName||birthDate|nationalId'],
    [
      'الاسم الأول|اسم الأب|اللقب|النوع|تاريخ الازدياد|رقم التعريف',
      'givenName|fatherName|familyName|gender|birthDate|nationalId',
    ],
    ['Nom / الاسم|الجنس Sexe|Quartier|Village', 'fullName|gender||village'],
    ['Prénoms et Nom|Lieu de naissance|Commune de naissance|Nom du père|ID|Date', 'fullName|||||'],
    ['Nom du village|Nom du bénéficiaire|N° participant|Chef de village', 'village|fullName||'],
  ])('%s', (headings, fields) => {
    expect(recogniseHeadings(headings.split('|'), 'students').join('|')).toBe(fields);
  });

  test.each([
    ['commune_name|commune_name_fr|wilaya_code|code_commune', 'municipality|municipalityFr||'],
    [
      'Wilaya|الولاية|Commune en arabe|Commune (fr)|ADM2_EN',
      'state|stateAr|municipalityAr|municipalityFr|departmentEn',
    ],
    ['Région|Province|Commune', 'state|department|municipality'],
  ])('%s, for places', (headings, fields) => {
    expect(recogniseHeadings(headings.split('|'), 'regions').join('|')).toBe(fields);
  });
});

describe('cells', () => {
  test.each([
    ...['25/03/1994', '25-3-94', '25.03.1994', '1994-03-25', '1994/03/25 00:00:00', '٢٥/٠٣/١٩٩٤', '19940325'],
    ...['25 mars 1994', '25-Mar-94', 'March 25, 1994', '25 مارس 1994', '25/03/1994 à Boghé', '34418'],
  ])('"%s" is 25 March 1994', async (born) => {
    expect((await preview([{ born }])).sample).toMatchObject([{ birthDate: '1994-03-25', birthYearOnly: false }]);
  });

  test.each(['1980', 'né vers 1980', 'حوالي ١٩٨٠', '00/00/1980', 'xx/xx/1980', 'Boghé, 1980', '1980.0'])(
    '"%s" is a year alone',
    async (born) => {
      expect((await preview([{ born }])).sample).toMatchObject([{ birthDate: '1980-07-01', birthYearOnly: true }]);
    },
  );

  test.each([
    [{ gender: 'h' }, { gender: 'male' }],
    [{ gender: 'M.' }, { gender: 'male' }],
    [{ gender: 'انثى' }, { gender: 'female' }],
    [{ id: '٠٠١٢ ٣٤' }, { nationalId: '001234' }],
    [{ id: "'001234" }, { nationalId: '001234' }],
    [{ id: '1234567890.0' }, { nationalId: '1234567890' }],
    [
      { id: 'néant', phone: '-' },
      { nationalId: null, phone: null },
    ],
    [
      { id: '0', phone: 'n/a' },
      { nationalId: null, phone: null },
    ],
    [{ phone: '(+222) 22 00-00.01' }, { phone: '22222000001' }],
    [{ phone: '22.10.30.00' }, { phone: '22103000' }],
    [{ phone: '22,000,001.00' }, { phone: '22000001' }],
    [{ name: '  Awa\u00a0 SY ', village: ' THIDE ', specialty: 'الاستزراع السمكي' }, { fullName: 'Awa SY' }],
  ])('%j is read as %j', async (cells, fields) => {
    expect((await preview([cells])).sample).toMatchObject([fields]);
  });

  test.each([
    [{ born: '31/02/1990' }, 'Date de naissance', 'date_invalid'],
    [{ born: '85' }, 'Date de naissance', 'age_or_year'],
    [{ born: '1980 ou 1981' }, 'Date de naissance', 'date_unreadable'],
    [{ born: day(-400) }, 'Date de naissance', 'age_range'],
    [{ born: '' }, 'Date de naissance', 'required'],
    [{ name: '' }, 'Nom complet', 'required'],
    [{ name: '????? ????' }, 'Nom complet', 'letters_lost'],
    [{ name: 'AÃ¯ssata Sy' }, 'Nom complet', 'wrong_encoding'],
    [{ gender: '1' }, 'Sexe', 'gender_coded'],
    [{ id: '1.09E+17' }, 'NNI', 'id_rounded'],
    [{ id: 'carte perdue' }, 'NNI', 'id_unreadable'],
    [{ id: 'CNI 1234567890' }, 'NNI', 'id_unreadable'],
    [{ id: '#N/A' }, 'NNI', 'cell_error'],
    [{ phone: '2,2222E+10' }, 'Téléphone', 'phone_rounded'],
    [{ phone: '22000001 / 33000001' }, 'Téléphone', 'phone_invalid'],
    [{ village: 'Medina' }, 'Village', 'village_ambiguous'],
    [{ municipality: 'Bababé' }, 'Village', 'village_elsewhere'],
    [{ village: 'Atlantis' }, 'Village', 'village_unknown'],
    [{ specialty: 'Couture' }, 'Spécialité', 'specialty_unknown'],
    [{ name: 'Sy; Awa' }, '', 'too_many_cells'],
  ])('%j is reported under "%s" as %s', async (cells, column, code) => {
    const { created, problems } = await preview([cells]);
    expect(created).toBe(0);
    expect(problems).toMatchObject([{ row: 2, column, code, message: expect.not.stringContaining('missing') }]);
  });

  test('an age gives a year of birth at which the student has that age today', async () => {
    const answer = await preview(
      [{ born: '10' }, { born: '100 ans' }],
      {},
      HEADINGS.replace('Date de naissance', 'Âge'),
    );
    expect(answer.sample.map(({ birthDate }) => ageOn(day(), birthDate))).toEqual([10, 100]);
    expect(noticesOf(answer)).toEqual({ year_from_age: [2, 3] });
  });

  test('the additional specialty must differ from the main one, as in the form', async () => {
    const rows = [{ extra: 'Fish processing' }, { extra: 'Fish farming' }, { extra: 'Fish processing', village: '' }];
    expect(causesOf(await preview(rows, {}, `${HEADINGS};Autre spécialité`))).toEqual([
      [3, 'same_specialty'],
      [4, 'required'],
    ]);
  });

  test('an ID that is shorter than the others is pointed out', async () => {
    const answer = await preview([{ id: '1234567890' }, { id: '12345601' }, { id: '2234567890' }]);
    expect(noticesOf(answer)).toEqual({ short_ids: [3] });
  });
});

describe('the order of dates', () => {
  const datesOf = ({ sample }) => sample.map(({ birthDate }) => birthDate);

  test('is day first when nothing shows it, with a notice, and can be chosen', async () => {
    const assumed = await preview([{ born: '04/05/1988' }]);
    expect([datesOf(assumed), noticesOf(assumed)]).toEqual([['1988-05-04'], { read_as_dmy: [2] }]);
    const chosen = await preview([{ born: '04/05/1988' }], { dateOrder: 'mdy' });
    expect([datesOf(chosen), noticesOf(chosen)]).toEqual([['1988-04-05'], {}]);
  });

  test('follows the dates of the column that can be read one way only', async () => {
    const answer = await preview([{ born: '4/5/1988' }, { born: '3/25/1994' }]);
    expect([datesOf(answer), noticesOf(answer)]).toEqual([['1988-04-05', '1994-03-25'], { read_as_mdy: [2] }]);
  });

  test('never changes from one row to the next', async () => {
    expect(causesOf(await preview([{ born: '25/03/1994' }, { born: '03/25/1994' }]))).toEqual([[3, 'date_not_dmy']]);
  });

  test('does not matter once a month is spelled out, in any of the languages', () => {
    const locales = fc.constantFrom('fr', 'en-GB', 'en-US', 'ar-MR', 'ar-DZ', 'ar-MA', 'ar-SY');
    const context = { today: '2027-01-07', dateOrder: 'mdy' };
    const readsBack = (days, locale, month) => {
      const date = daysAfter('1940-01-01', days);
      const text = new Date(date).toLocaleDateString(locale, {
        day: 'numeric',
        month,
        year: 'numeric',
        timeZone: 'UTC',
      });
      expect(readBirth(text, false, context)).toEqual({ value: date });
    };
    fc.assert(fc.property(fc.nat(27_000), locales, fc.constantFrom('long', 'short'), readsBack), {
      seed: 5,
      numRuns: 400,
    });
  });
});
