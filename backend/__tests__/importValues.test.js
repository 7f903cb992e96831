import fc from 'fast-check';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { ageOn, daysAfter } from '../../common/rules/dates.js';
import { placeReader } from '../services/imports/places/planPlaces.js';
import { studentReader } from '../services/imports/students/planStudents.js';
import { fieldsOfHeadings } from '../services/imports/tables/findTable.js';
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
    ['1.1. Nom et prénom|Q2_Sexe|B3a) Quel est votre âge ?|groupe/village', 'fullName|gender|age|village'],
  ])('%s', (headings, fields) => {
    expect(fieldsOfHeadings(headings.split('|'), studentReader).join('|')).toBe(fields);
  });

  test.each([
    ['commune_name|commune_name_fr|wilaya_code|code_commune', 'municipality|municipalityFr||'],
    [
      'Wilaya|الولاية|Commune en arabe|Commune (fr)|ADM2_EN',
      'state|stateAr|municipalityAr|municipalityFr|departmentEn',
    ],
    ['Région|Province|Commune', 'state|department|municipality'],
  ])('%s, for places', (headings, fields) => {
    expect(fieldsOfHeadings(headings.split('|'), placeReader).join('|')).toBe(fields);
  });
});

describe('columns are known by their cells too', () => {
  const read = (headings, rows, options) =>
    bodyOf(
      sendFile(
        backend.clerk,
        'students',
        [`${headings};Village;Spécialité`, ...rows.map((row) => `${row};Thidé;Pisciculture`)],
        options,
        { preview: true },
      ),
    );
  const fullNames = (...names) => names.map((fullName) => ({ fullName }));

  test.each([
    [
      'a name in four parts',
      'الاسم;اسم الأب;اسم الجد;اللقب;الجنس;الميلاد',
      ['علي;عمر;سالم;النهري;ذكر;1990'],
      fullNames('علي عمر سالم النهري'),
      [],
    ],
    [
      'a father between two names',
      'Prénom;Prénom du père;Nom;Sexe;Né le',
      ['Ali;Omar;Sy;H;1990'],
      fullNames('Ali Omar Sy'),
      ['guessed_columns'],
    ],
    [
      'empty name columns beside filled ones',
      'Full name;Local first name;Local surname;Sex;Born',
      [';Awa;Sy;F;1990'],
      fullNames('Awa Sy'),
      [],
    ],
    [
      'names in two scripts',
      'الاسم;اللقب;Nom;Prénom;Sexe;Né le',
      ['حواء;سي;Sy;Awa;F;1990', ';;Sow;Demba;H;1980', 'بنت;كان;;;F;1970', ';;Ba;Ali;H;1960'],
      fullNames('Awa Sy', 'Demba Sow', 'بنت كان', 'Ali Ba'),
      ['unread_columns'],
    ],
    [
      'vague headings over numbers',
      'N°;Nom;Sexe;Né le;Numéro;ID',
      ['1;Awa Sy;F;1990;77 123 45 67;2751199000001'],
      [{ phone: '771234567', nationalId: '2751199000001' }],
      ['guessed_columns'],
    ],
    [
      'numbers that are something else',
      'Nom;Sexe;Né le;Compte;_id;Téléphone du chef de village',
      ['Awa Sy;F;1990;77123456;312456789;22000001'],
      [{ phone: null, nationalId: null }],
      ['unread_columns'],
    ],
    [
      'headings that nobody knows',
      'Nom;Catégorie;Repère',
      ['Awa Sy;Femme;25/03/1994'],
      [{ gender: 'female', birthDate: '1994-03-25' }],
      ['guessed_columns'],
    ],
    [
      'a column for each gender',
      'Nom;Homme;Femme;Né le',
      ['Awa Sy;0;1;1990', 'Ali Ba;x;;1980'],
      [{ gender: 'female' }, { gender: 'male' }],
      ['guessed_columns'],
    ],
    [
      'years of two digits',
      'Nom;Sexe;Année de naissance',
      ['Awa Sy;F;85', 'Ali Ba;H;2'],
      [{ birthDate: '1985-07-01' }, { birthDate: '2002-07-01' }],
      ['short_year'],
    ],
    [
      'ditto marks',
      'Prénom;Nom;Sexe;Né le',
      ['Awa;Sy;F;1990', 'Binta;idem;»;1980'],
      fullNames('Awa Sy', 'Binta Sy'),
      ['ditto'],
    ],
  ])('%s', async (_, headings, rows, people, notices) => {
    const answer = await read(headings, rows);
    expect([answer.sample, Object.keys(noticesOf(answer))]).toMatchObject([people, notices]);
  });

  test('genders ticked under a header of two rows', async () => {
    const file = [
      'Nom;Sexe;;Né le;Village;Spécialité;Présence',
      ';H;F;;;;04/05/2026',
      'Awa Sy;;X;1990;Thidé;Pisciculture;P',
    ];
    const answer = await bodyOf(sendFile(backend.clerk, 'students', file, {}, { preview: true }));
    expect(answer).toMatchObject({ sample: [{ gender: 'female' }], failed: 0, layout: { headerRows: [1, 2] } });
  });

  test('and the user can overrule that, or add a column to the name', async () => {
    const columns = ['givenName', 'givenName', 'familyName', 'gender', 'birthDate', null, 'village', 'specialty'];
    const answer = await read('Prénom;Surnom;Nom;Sexe;Né le;Numéro', ['Awa;Néné;Sy;F;1990;20260001'], { columns });
    expect(answer.sample).toMatchObject([{ fullName: 'Awa Néné Sy', phone: null }]);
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
    [{ phone: '2200 / 3300' }, 'Téléphone', 'phone_invalid'],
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

  test.each([
    ...['22000001/36000001', '22 00 00 01 - 36 00 00 01', '22000001 ou 36000001', '22 00 00 01 36 00 00 01'].map(
      (phone) => [{ phone }, { phone: '22000001' }, 'second_phone'],
    ),
    [{ phone: 'néant' }, { phone: null }, 'read_as_empty'],
    [{ id: 'en cours' }, { nationalId: null }, 'read_as_empty'],
    [{ born: '25/03/94' }, { birthDate: '1994-03-25' }, 'short_year'],
    [{ born: '03/1994' }, { birthYearOnly: true }, 'part_of_birth'],
    [{ born: '25/03/1994 à Boghé' }, { birthDate: '1994-03-25' }, 'part_of_birth'],
  ])('%j is read as %j, with the notice %s', async (cells, fields, notice) => {
    const answer = await preview([cells]);
    expect([answer.sample, noticesOf(answer)]).toMatchObject([[fields], { [notice]: [2] }]);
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
      expect(readBirth(text, 'birthDate', context)).toEqual({ value: date });
    };
    fc.assert(fc.property(fc.nat(27_000), locales, fc.constantFrom('long', 'short'), readsBack), {
      seed: 5,
      numRuns: 400,
    });
  });
});

test('a name that is half given in one script is read whole from the other', async () => {
  const names = ['BOUZID;Farid;فريد;بوزيد', 'SAID;;علي;سعيد', 'HADDAD;Samia;;'];
  const { sample } = await preview(
    names.map((name) => ({ name })),
    {},
    HEADINGS.replace('Nom complet', 'Nom;Prénom;الاسم;اللقب'),
  );
  expect(sample.map(({ fullName }) => fullName)).toEqual(['Farid BOUZID', 'علي سعيد', 'Samia HADDAD']);
});

describe('columns that could be misread', () => {
  const previewOf = (...lines) => {
    const file = lines.map((text) => text + (text.startsWith('Nom;') ? ';Village;Spécialité' : ';Thidé;Pisciculture'));
    return bodyOf(sendFile(backend.clerk, 'students', file, {}, { preview: true }));
  };

  test('a second table with its columns in another order is not read by the first one’s headings', async () => {
    const answer = await previewOf(
      'Nom;Sexe;Né le;Tél;NNI',
      'Awa Sy;F;1990;46001122;2751199400',
      'Nom;Sexe;Né le;NNI;Tél',
      'Hawa Ba;F;1980;2751199401;46001123',
      'Nom;SEXE;Né le;Tél;NNI',
      'Binta Ly;Femme / أنثى;1970;46001124;2751199402',
    );
    expect(causesOf(answer)).toEqual([[4, 'other_table']]);
    expect(answer.created).toBe(2);
  });

  test('a relative’s ID or phone is not taken for the person’s', async () => {
    const answer = await previewOf('Nom;Sexe;Né le;Tél. du tuteur;NNI du père', 'Awa Sy;F;1990;46001122;2751199400');
    expect(answer.sample).toMatchObject([{ nationalId: null, phone: null }]);
    expect(answer.notices).toMatchObject([{ code: 'unread_columns', columns: [3, 4] }]);
  });

  test('under “age or year of birth”, 31 is an age and 85 is asked about', async () => {
    const heading = 'Nom;Sexe;Âge / année de naissance';
    expect(causesOf(await previewOf(heading, 'Awa Sy;F;31'))).toEqual([]);
    expect(causesOf(await previewOf(heading, 'Awa Sy;F;85'))).toEqual([[2, 'age_or_year']]);
  });
});
