/** A village and its state, which is enough to tell where a course is held. */
export const placeOf = (reference, format, villageId) => {
  const names = reference.pathNames(villageId);
  return format.parts(names.at(-1), names[0]);
};
