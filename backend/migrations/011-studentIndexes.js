import { sql } from 'kysely';

const NAME_SCRIPTS = {
  latin: 'upper(nameKey) <> nameKey',
  arabic: "instr(replace(hex(nameKey), 'D9', 'D8'), 'D8') > 0",
};

// For SQLite only: MySQL has no partial indexes, and reaches a row by its id in one step.
export const up = async ({ schema }, engine) => {
  if (engine !== 'sqlite') return;
  const index = (name, columns) => schema.createIndex(`students_${name}`).on('students').columns(columns);

  // All that a period report asks of a student.
  await index('reported', ['id', 'gender', 'birthDate', 'firstPresentEver']).execute();

  // With the name in it, the dashboard's index also pages a state's list.
  await schema.dropIndex('students_state_specialty_gender_present_absent').execute();
  await index('state', ['stateId', 'specialtyId', 'gender', 'nameKey', 'presentCount', 'absentCount']).execute();

  await schema.dropIndex('students_nameKey').execute();
  for (const [script, inName] of Object.entries(NAME_SCRIPTS))
    await index(script, ['nameKey', 'id']).where(sql.raw(inName)).execute();
};
