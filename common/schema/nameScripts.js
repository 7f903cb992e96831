/**
 * A word can only be found in a name that has letters of its script. The server's SQLite indexes each script's names
 * apart, and uses that index when a query repeats `inName` word for word. So these texts never change.
 */
export const NAME_SCRIPTS = {
  latin: { inWord: /[a-z]/, inName: 'upper(nameKey) <> nameKey' },
  // In UTF-8 an Arabic letter starts with one of these two bytes.
  arabic: { inWord: /[ء-ي]/, inName: "instr(replace(hex(nameKey), 'D9', 'D8'), 'D8') > 0" },
};
