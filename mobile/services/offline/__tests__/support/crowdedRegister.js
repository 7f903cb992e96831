import { runWrite } from '../../../../../backend/services/writes/runWrite.js';
import { toColumns } from '../../../../../common/records/columns.js';
import { RECORDS } from '../../../../../common/records/index.js';
import { LEVELS } from '../../../../../common/records/reference.js';
import { ancestryUnder } from '../../../../../common/rules/reference.js';
import { INSTANT } from '../../../../../common/schema/defineTable.js';
import { keyOf, rowKeyOf } from '../../../../../common/schema/tables.js';
import { recountSessions } from '../../../../../common/writes/counters.js';
import { pick } from '../../../../../common/writes/edits.js';
import { removeWithDependents } from '../../../../../common/writes/writer.js';
import { seededChance } from '../../../../../dev/inventedPeople.js';

// Text that JSON, SQL or a column's affinity could take for something else.
const TEXTS = ['فاطمة منت أحمد', 'N’Diaye "Aïssa" \\ 🐟', "a'; --", '007', '1e3', 'null', '{"a":1}', 'a\nb\u2028', ''];
const NUMBERS = { double: [0, 0.1, 12.35, 100], integer: [1, 7, 1_000_000] };
// Two states, four departments and eight municipalities come before the villages.
const levelAt = (index) => Math.min(Math.floor(Math.log2(index + 2)) - 1, LEVELS.length - 1);

/**
 * Fills every copied table of a site with about `size` rows that point at each other, but make no other sense.
 * It reads the columns from a device's `database`, so a new one is filled too. Gives `{ states, shake }`.
 */
export const crowdRegister = async (site, database, size) => {
  const chance = seededChance(size);
  const [made, places] = [{}, LEVELS.map(() => [])];
  const targetOf = ({ pointsAt }) => chance.oneOf(pointsAt === 'regions' ? places.at(-1) : made[pointsAt]).id;

  const valueOf = (field, { name, type, notnull, pk }) => {
    const kind = field.type ?? field.rule?.type;
    const item = () => (field.pointsAt ? targetOf(field) : chance.oneOf(TEXTS));
    if (field.about) return chance.oneOf([{}, { [chance.id()]: item(), [chance.id()]: 2.5 }]);
    if (!field.pointsAt && (name === 'id' || pk === 1)) return chance.id();
    if (!notnull && chance.happens(0.5)) return null;
    if (kind === 'array') return Array.from({ length: chance.below(3) }, item);
    if (kind === 'object' || name === 'value') return kind ? { text: item() } : JSON.stringify(item());
    if (kind === 'boolean') return chance.happens(0.5);
    if (type === INSTANT) return new Date(chance.below(1e12)).toISOString();
    if (name === 'dormant') return Number(chance.happens(0.2));
    if (NUMBERS[type.toLowerCase()]) return chance.oneOf(NUMBERS[type.toLowerCase()]);
    return [...item()].slice(0, type.match(/\d+/)?.[0]).join('');
  };

  const rowOf = (table, given) => {
    const values = { ...given };
    for (const column of database.pragma(`table_info(${table})`))
      if (!(column.name in values)) values[column.name] = valueOf(RECORDS[table].fields[column.name] ?? {}, column);
    const place = places.flat().find(({ id }) => id === (values.villageId ?? values.parentId));
    return { ...values, ...toColumns(RECORDS[table], values), ...('stateId' in values && ancestryUnder(place)) };
  };

  const newRow = (table, index) => {
    if (table !== 'regions') return rowOf(table);
    const level = levelAt(index);
    const parents = places[level - 1] ?? [{ id: null }];
    places[level].push(rowOf(table, { level: LEVELS[level], parentId: parents[index % parents.length].id }));
    return places[level].at(-1);
  };

  await runWrite(site, null, async (tx) => {
    for (const table in RECORDS) {
      const rows = Array.from({ length: table === 'attendance' ? 4 * size : size }, (_, index) => {
        // A mark, a visit or a kit is always that of someone on the roll.
        const enrolled = made.enrollments && keyOf('enrollments', chance.oneOf(made.enrollments));
        return { ...newRow(table, index), ...enrolled };
      });
      made[table] = [...new Map(rows.map((row) => [rowKeyOf(table, row), row])).values()];
      await tx.insert(table, made[table]);
    }
    // History would take most of the time.
    tx.changes.length = 0;
  });

  const changeHalf = async (tx, table) => {
    const fixed = [...RECORDS[table].key, 'courseId', 'studentId', 'archivedAt', 'dormant', 'level', 'parentId'];
    for (const row of made[table].filter((_, index) => index % 2 === 0)) {
      await tx.update(table, row, rowOf(table, pick(row, fixed)));
      if (table === 'attendance') await recountSessions(tx, [row.courseId]);
    }
  };

  /** Changes every other row, which moves students and courses too, and deletes a quarter of those two. */
  const shake = async () => {
    for (const table in RECORDS) await runWrite(site, null, (tx) => changeHalf(tx, table));
    for (const table of ['students', 'courses']) {
      const ids = made[table].filter((_, index) => index % 4 === 1).map(({ id }) => id);
      await runWrite(site, null, (tx) => removeWithDependents(tx, table, ids));
    }
  };

  return { states: places[0], shake };
};
