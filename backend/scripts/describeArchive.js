import { fileTablesIn } from '../services/backups/tables.js';

/** What an archive holds, in words, from its header. */
export const describeArchive = ({ createdAt, tables, lostFiles }) => {
  const lost = lostFiles.length > 0 ? `, documents whose file was already lost: ${lostFiles.length}` : '';
  const moment = `${createdAt.slice(0, 10)} ${createdAt.slice(11, 16)} UTC`;
  return `the register as of ${moment} (students: ${tables.students.rows}, documents: ${tables.documents.rows}${lost})`;
};

/** Prints a line for each file that must be uploaded again. `batchesOf(table)` gives the records that name them. */
export const reportFaultyFiles = async ({ tables, lostFiles, damagedFiles }, batchesOf) => {
  const faults = new Map([...lostFiles.map((key) => [key, 'lost']), ...damagedFiles.map((key) => [key, 'damaged'])]);
  if (faults.size === 0) return;
  const names = new Map();
  for await (const rows of batchesOf('students')) for (const { id, fullName } of rows) names.set(id, fullName);
  for await (const rows of batchesOf('courses')) for (const { id, title } of rows) names.set(id, title);
  for (const table of fileTablesIn(Object.keys(tables))) {
    for await (const rows of batchesOf(table)) {
      for (const { kind, fileKey, studentId, courseId } of rows.filter((row) => faults.has(row.fileKey))) {
        const file = studentId ? `The ${kind} of ${names.get(studentId)}` : `An attachment of ${names.get(courseId)}`;
        console.log(`${file} is ${faults.get(fileKey)} (documents/${fileKey}); upload it again.`);
      }
    }
  }
};
