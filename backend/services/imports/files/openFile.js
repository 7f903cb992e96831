import magicBytes from 'magic-bytes.js';
import { Refusal } from '../../../../common/rules/refusal.js';

// Excel's old format, which it also uses to wrap a workbook that has a password.
const OLD_OFFICE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const NOT_TABLES = ['pdf', 'png', 'jpeg', 'gif', 'webp', 'rar', '7z', 'gz', 'rtf'];

/**
 * Gives `{ sheets, encoding, readings }`, by the file's content and not its name. `readings` yields each way to read it
 * (a workbook's sheets, a text's separators) as `{ sheet, rows }`. A row is `{ number, cells }`; empty ones are left out.
 */
export const openFile = async (bytes, options) => {
  const types = magicBytes.filetypename(bytes.subarray(0, 100));
  if (types.some((type) => NOT_TABLES.includes(type))) throw new Refusal(415, 'import_wrong_type');
  const isArchive = types.includes('zip');
  return isArchive || bytes.subarray(0, 8).equals(OLD_OFFICE)
    ? (await import('./openWorkbook.js')).openWorkbook(bytes, options, isArchive)
    : (await import('./openCsv.js')).openCsv(bytes, options);
};
