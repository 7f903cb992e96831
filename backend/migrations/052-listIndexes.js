// What a list is filtered by, and then ordered by.
const LISTED = ['nameKey', 'nationalId', 'specialtyId', 'extraSpecialtyId'];

// A sort reads every match, so each of these holds them in the order that suits it, and spares a visit to the table.
const INDEXES = {
  students_village: ['villageId', ...LISTED, 'id', 'gender'],
  students_reported: ['id', 'gender', 'birthDate', 'firstPresentEver', ...LISTED, 'villageId', 'cooperativeId'],
  // A search reads every name, and here finds nothing between them.
  students_nameKey: ['nameKey'],
};

export const up = async ({ schema }, engine) => {
  if (engine !== 'sqlite') return;
  for (const [name, columns] of Object.entries(INDEXES)) {
    await schema.dropIndex(name).ifExists().execute();
    await schema.createIndex(name).on('students').columns(columns).execute();
  }
};
