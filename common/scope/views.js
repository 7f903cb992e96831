import { sql } from 'kysely';
import { RECORDS } from '../records/index.js';
import { anyOf, inPlaces, LIMITED_TABLES, ownersOf, PLACED_TABLES } from './places.js';

/** The name under which a limited statement still has all of a table. */
export const wholeNameOf = (table) => `whole_${table}`;

const whole = (table) => sql.id(wholeNameOf(table));

const isSeenStudent = (scope) =>
  anyOf([
    inPlaces(scope, 'seen'),
    sql`seen.id in (select studentId from ${whole('enrollments')} where courseId in (select id from courses))`,
    ...(scope.userId ? [sql`seen.registeredBy = ${scope.userId}`] : []),
  ]);

// Courses are few, and lead to their rows by an index. Students are many, so each row asks after its own.
const isOwnerSeen = ({ field, pointsAt }) =>
  pointsAt === 'courses'
    ? sql`${sql.id('seen', field)} in (select id from courses)`
    : sql`exists (select 1 from ${sql.id(pointsAt)} where ${sql.id(pointsAt, 'id')} = ${sql.id('seen', field)})`;

const isSeen = (table, scope) => {
  if (!scope.places || (table === 'students' && scope.isCopy)) return sql`1 = 1`;
  if (table === 'students') return isSeenStudent(scope);
  if (PLACED_TABLES.includes(table)) return inPlaces(scope, 'seen');
  const owners = ownersOf(table);
  return owners.length > 0 ? sql.join(owners.map(isOwnerSeen), sql` and `) : sql`1 = 0`;
};

// The others are left out and not emptied, so that a query which needs one fails instead of counting wrongly.
const namelessColumns = ({ fields, automatic = [], internal = [], nameField, searchKeys = {} }) => {
  const shown = Object.keys(fields).filter((name) => !fields[name].personal || fields[name].inFigures);
  const keys = shown.includes(nameField) ? Object.keys(searchKeys) : [];
  return sql.join(
    [...new Set([...shown, ...keys, ...automatic, ...internal, 'stamp'])].map((column) => sql.id(column)),
  );
};

/** Common table expressions that stand in for the register's tables, under the same names, with only what is seen. */
export const viewsOf = (scope) => {
  // SQLite would take a table's name for its view's, and would copy out a view that is used twice.
  const [schema, as] = scope.engine === 'sqlite' ? [['main'], sql`as not materialized`] : [[], sql`as`];
  const inOrder = [...new Set([...PLACED_TABLES, ...LIMITED_TABLES])];
  const columnsOf = (table) => (scope.figuresOnly ? namelessColumns(RECORDS[table]) : sql`*`);
  return sql.join([
    ...inOrder.map((table) => sql`${whole(table)} ${as} (select * from ${sql.id(...schema, table)})`),
    ...inOrder.map(
      (table) =>
        sql`${sql.id(table)} ${as} (select ${columnsOf(table)} from ${whole(table)} as seen where ${isSeen(table, scope)})`,
    ),
  ]);
};
