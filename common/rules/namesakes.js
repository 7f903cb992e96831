/** What tells a student on a roll from the others of that name, if there are any. It is fit for paper that goes round. */
export const namesakeNote = ({ namesake }, format) =>
  namesake &&
  format.parts(
    format.birth(namesake),
    namesake.lastDigits && `…${namesake.lastDigits}`,
    namesake.number && `#${namesake.number}`,
  );

/** A name that nobody else on the roll has. */
export const distinctName = (student, format) =>
  student.namesake ? format.parts(student.fullName, namesakeNote(student, format)) : student.fullName;
