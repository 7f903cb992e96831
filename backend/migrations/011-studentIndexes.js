// These spare SQLite visits to the table. On MySQL, which stores a table by its key, such visits are cheaper.
export const up = async ({ schema }, engine) => {
  if (engine !== 'sqlite') return;
  const addIndex = (name, columns) => schema.createIndex(name).on('students').columns(columns).execute();
  // All that a period report asks of a student.
  await addIndex('students_reported', ['id', 'gender', 'birthDate', 'firstPresentEver']);
  // With the name in it, the dashboard's index also pages a state's list.
  await schema.dropIndex('students_state_specialty_gender_present_absent').execute();
  await addIndex('students_state', ['stateId', 'specialtyId', 'gender', 'nameKey', 'presentCount', 'absentCount']);
};
