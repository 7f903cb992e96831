import { courses } from './courses.js';
import { handovers, visits } from './outcomes.js';
import { marks, participations } from './participations.js';
import { people } from './people.js';

/**
 * Each is a sheet of the workbook and a file at `/data/NAME.csv`. Given the selection of selection.js:
 * - `pages` yields arrays of entries, such as `{ row, course, person }`
 * - `columns` gives `{ name, of(entry), type, width, personal }`, with the types of reports/spreadsheet.js
 * - `isUsed`, if there, says whether the programme has any use for it
 *
 * Unless a column has a `title` and a `meaning`, they are `dataOut.column.NAME` or `field.NAME`, and `dataOut.meaning.NAME`.
 */
export const DATA_TABLES = { people, courses, participations, marks, visits, handovers };

export const columnsOf = async (table, selection) => {
  const { t, withNames } = selection;
  return (await DATA_TABLES[table].columns(selection))
    .filter(({ personal }) => withNames || !personal)
    .map((column) => ({
      ...column,
      title: column.title ?? (t(`dataOut.column.${column.name}`, { defaultValue: '' }) || t(`field.${column.name}`)),
      meaning: column.meaning ?? t(`dataOut.meaning.${column.name}`),
    }));
};

export const tablesInUse = async (db) => {
  const used = [];
  for (const [table, { isUsed }] of Object.entries(DATA_TABLES)) if (!isUsed || (await isUsed(db))) used.push(table);
  return used;
};
