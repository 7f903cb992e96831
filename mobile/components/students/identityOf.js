/** What tells a student from a namesake. */
export const identityOf = (reference, format, student) =>
  format.parts(reference.nameOf(student.villageId), format.birth(student), student.nationalId);
