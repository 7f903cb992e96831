/**
 * The tables that devices hold a copy of, in the order that the change feed sends them.
 * `key` identifies a row. `serverOnly` columns are never sent, and are null on a device.
 */
export const COPIED_TABLES = {
  settings: { key: ['id'] },
  regions: { key: ['id'] },
  cooperatives: { key: ['id'] },
  specialties: { key: ['id'] },
  subjects: { key: ['id'] },
  teachers: { key: ['id'] },
  courses: { key: ['id'] },
  courseStaff: { key: ['courseId', 'teacherId'] },
  evaluations: { key: ['courseId', 'teacherId'] },
  students: { key: ['id'] },
  merges: { key: ['id'] },
  documents: { key: ['studentId', 'kind'], serverOnly: ['fileKey'] },
  certificates: { key: ['code'] },
  enrollments: { key: ['courseId', 'studentId'], serverOnly: ['id'] },
  attendance: { key: ['courseId', 'studentId', 'sessionDate'], serverOnly: ['id'] },
};

const keyColumns = (table) => COPIED_TABLES[table]?.key ?? ['id'];

export const keyOf = (table, row) => Object.fromEntries(keyColumns(table).map((column) => [column, row[column]]));

/** A row's key as one text, which is how tombstones and history name it. */
export const rowKeyOf = (table, row) =>
  keyColumns(table)
    .map((column) => row[column])
    .join('/');

export const keyFromText = (table, rowKey) => {
  const values = rowKey.split('/');
  return Object.fromEntries(COPIED_TABLES[table].key.map((column, index) => [column, values[index]]));
};
