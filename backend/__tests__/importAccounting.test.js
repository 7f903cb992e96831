import fc from 'fast-check';
import Papa from 'papaparse';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerFile } from './support/backend.js';
import { addLists, sendFile, workbookOf } from './support/importFiles.js';

// The rule of every import: no filled cell is dropped or reinterpreted unseen.

const backend = backendPerFile();
let nameOf;
beforeAll(async () => {
  await addLists(backend);
  const { regions } = await bodyOf(backend.admin.get('/reference'));
  nameOf = (id) => regions.find((region) => region.id === id).name;
});

const ODDITIES = ['', '', '"', 'idem', '-', 'néant', 'Total', '85', 'x', 'Source : ONS', '#N/A', 'Fait à Boghé'];

/** A column has one of its `headings`. Its cells are `plain`, which are saved just as they are, or `odd`. */
const column = (headings, plain, odd = [], savedAs) => ({ headings, plain, odd: [...odd, ...ODDITIES], savedAs });
const OTHER_COLUMNS = [
  column(['Remarque', '', 'Lieu de naissance', '_id'], ['veuve', 'Garak']),
  column(['N°'], ['1', '2', '3']),
];

const STUDENT_COLUMNS = [
  column(
    ['Nom complet', '1.1 Nom et prénom', 'الاسم'],
    ['Awa Sy', 'Demba Sow', 'مريم سيدي', 'Hawa Kane'],
    [],
    ({ fields }) => [fields.fullName],
  ),
  column(['Sexe', 'Catégorie'], ['female', 'male'], ['2'], ({ fields }) => [fields.gender]),
  column(
    ['Né le', 'Année de naissance', 'Âge'],
    ['1994-03-25', '1980', '1971-11-02'],
    ['04/05/1988', 'vers 1979', '03/1990', '31/02/1990', '34418', '30 ans', '25/03/94'],
    ({ fields }) => [fields.birthYearOnly ? fields.birthDate.slice(0, 4) : fields.birthDate],
  ),
  column(['Village', 'Localité'], ['Thidé', 'Garak'], ['Médina', 'Atlantis'], ({ fields }) => [
    nameOf(fields.villageId),
  ]),
  column(['Spécialité'], ['Pisciculture']),
  column(['Tél', 'Numéro', 'Compte'], ['22000001', '0550123456'], ['22000001/36000001', '0'], ({ fields }) => [
    fields.phone,
    fields.nationalId,
  ]),
  column(
    ['NNI', 'ID'],
    ['0012345601', '2751199400001', '1751198800002', '', ''],
    ['en cours', '1.09E+17'],
    ({ fields }) => [fields.nationalId],
  ),
];

const ofParticipation =
  (name) =>
  ({ participation }) => [String(participation[name])];
const PARTICIPATION_COLUMNS = [
  ...STUDENT_COLUMNS,
  column(['Formation', 'عنوان الدورة'], ['Fumage', 'Filets'], [], ofParticipation('title')),
  column(
    ['Du', 'Start'],
    ['2023-03-06', '2023-03-07'],
    ['06/03/23', 'lundi 6 mars 2023'],
    ofParticipation('startDate'),
  ),
  column(['Au', 'Date de fin'], ['2023-03-20'], ['2023', '45005'], ofParticipation('endDate')),
  column(['Séances', 'Durée'], ['5'], ['4'], ofParticipation('sessions')),
  column(['Présences'], ['0', '3', '5'], ['2,5'], ofParticipation('daysPresent')),
  column(['Post-test'], ['40', '72.5'], ['12/20', 'abs'], ofParticipation('scoreAfter')),
];

const level = (headings, names) => column(headings, names, ['https://example.org', 'S/Total'], ({ path }) => path);
const PLACE_COLUMNS = [
  level(['Wilaya', 'ADM1'], ['Trarza', 'Gorgol']),
  level(['Moughataa'], ['Rosso', 'Kaédi']),
  level(['Commune'], ['Jidr', 'Djéol']),
  level(['Localité'], ['Breun', 'Cité 5 Juillet 1962', 'PK 7', 'Source Bleue']),
];

const cellOf = ({ plain, odd }) =>
  fc.oneof({ arbitrary: fc.constantFrom(...plain), weight: 8 }, { arbitrary: fc.constantFrom(...odd), weight: 1 });

/** The `columns` in some order, and the `grid` of a sheet: any titles, the headings, then records and stray lines. */
const sheetsOf = (ownColumns) =>
  fc
    .subarray(OTHER_COLUMNS)
    .chain((others) =>
      fc.shuffledSubarray([...ownColumns, ...others], { minLength: ownColumns.length + others.length }),
    )
    .chain((columns) => {
      const stray = fc.array(fc.constantFrom(...ODDITIES, 'Liste 2026'), { maxLength: 3 });
      const record = fc.tuple(...columns.map(cellOf));
      return fc
        .tuple(
          fc.array(stray, { maxLength: 2 }),
          fc.tuple(...columns.map(({ headings }) => fc.constantFrom(...headings))),
          record,
          fc.array(fc.oneof({ arbitrary: record, weight: 4 }, { arbitrary: stray, weight: 1 }), { minLength: 3 }),
        )
        .map(([titles, headings, first, rest]) => ({ columns, grid: [...titles, headings, first, ...rest] }));
    });

const numbersOf = (rows) => rows.map(({ row }) => row);
const ascending = (numbers) => numbers.toSorted((a, b) => a - b);

test.each([
  ['students', STUDENT_COLUMNS],
  ['participations', PARTICIPATION_COLUMNS],
  ['regions', PLACE_COLUMNS],
])(
  'every filled row, column and cell of a list of %s is saved as it is, or accounted for',
  async (kind, ownColumns) => {
    const seen = new Set();
    const isAccountedFor = async ({ columns, grid }, isWorkbook) => {
      const file = isWorkbook
        ? await workbookOf({ Liste: grid })
        : Buffer.from(`\ufeff${Papa.unparse(grid, { delimiter: ';' })}`);
      const preview = await bodyOf(sendFile(backend.admin, kind, file, {}, { preview: true }));
      const { layout, rows, notices, problems, leftOut } = preview;
      if (layout.missing.length > 0) return void (await sendFile(backend.admin, kind, file).expect(400));

      const filled = grid.flatMap((cells, index) => (cells.some(Boolean) ? index + 1 : []));
      expect(ascending([...layout.headerRows, ...numbersOf(rows)])).toEqual(filled);
      const withOutcome = (wanted) => rows.filter(({ outcome }) => outcome === wanted);
      expect([...new Set(numbersOf(problems))]).toEqual(numbersOf(withOutcome('failed')));
      expect(numbersOf(leftOut.filter(({ reason }) => reason))).toEqual(numbersOf(withOutcome('leftOut')));
      expect(JSON.stringify([notices, problems])).not.toContain('[missing');

      const unread = notices.find(({ code }) => code === 'unread_columns')?.columns ?? [];
      for (const entry of withOutcome('new')) {
        const isNoticed = notices.some((notice) => notice.rows?.includes(entry.row));
        grid[entry.row - 1].forEach((cell, index) => {
          if (!cell) return;
          const { field, reason } = layout.columns[index];
          const saved = columns[index].savedAs?.(entry) ?? [cell];
          // An unheaded column may have been joined to the name, which a notice about columns says.
          const isSaved = saved.some((value) => value === cell || value?.startsWith(`${cell} `));
          const isSeen = field ? isSaved || isNoticed : unread.includes(index) || reason === 'row_numbers';
          expect({ row: entry.row, cell, isSeen }).toMatchObject({ row: entry.row, cell, isSeen: true });
        });
      }
      for (const { outcome } of rows) seen.add(outcome);

      // The import does what its preview showed, and undoing it leaves nothing.
      const answer = await bodyOf(sendFile(backend.admin, kind, file));
      for (const list of ['problems', 'skipped', 'leftOut'])
        expect(numbersOf(answer[list])).toEqual(numbersOf(preview[list]));
      expect(await bodyOf(backend.admin.delete(`/imports/${answer.id}`))).toMatchObject({
        removed: preview.created,
        kept: [],
      });
    };

    await fc.assert(fc.asyncProperty(sheetsOf(ownColumns), fc.boolean(), isAccountedFor), { seed: 14, numRuns: 60 });
    expect([...seen]).toEqual(expect.arrayContaining(['new', 'failed', 'leftOut']));
  },
  120_000,
);
