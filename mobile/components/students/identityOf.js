import { namesakeNote } from '../../../common/rules/namesakes.js';

/** What tells a student from a namesake. */
export const identityOf = (reference, format, student) =>
  format.parts(
    reference.nameOf(student.villageId),
    namesakeNote(student, format) ?? format.birth(student),
    student.nationalId,
  );
