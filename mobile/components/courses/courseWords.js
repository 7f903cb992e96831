/** A village and its state, which is enough to tell where a course is held. */
export const placeOf = (reference, format, villageId) => {
  const names = reference.pathNames(villageId);
  return format.parts(names.at(-1), names[0]);
};

/** What tells a student from a namesake. */
export const identityOf = (reference, format, student) =>
  format.parts(reference.nameOf(student.villageId), format.birth(student), student.nationalId);
