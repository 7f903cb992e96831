/** What an archive holds, in words, from its header. */
export const describeArchive = ({ createdAt, tables, lostFiles }) => {
  const lost = lostFiles.length > 0 ? `, documents whose file was already lost: ${lostFiles.length}` : '';
  const moment = `${createdAt.slice(0, 10)} ${createdAt.slice(11, 16)} UTC`;
  return `the register as of ${moment} (students: ${tables.students.rows}, documents: ${tables.documents.rows}${lost})`;
};
