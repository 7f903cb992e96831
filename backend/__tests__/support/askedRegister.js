import { bodyOf } from '../../../dev/apiClient.js';

/** Adds a question of each type about students. `disability` is sensitive. */
export const addQuestions = async (admin) => {
  const add = (type, name, more) => bodyOf(admin.post('/questions', { about: 'student', type, name, ...more }));
  const choices = [
    { id: 'fishing', name: 'Fishing', nameFr: 'Pêche', nameAr: 'الصيد' },
    { id: 'farming', name: 'Farming', nameFr: 'Agriculture' },
    { id: 'trade', name: 'Trade' },
    { id: 'none', name: 'None' },
  ];
  return {
    livelihood: await add('choice', 'Main livelihood', { nameFr: 'Activité principale', choices }),
    disability: await add('yesNo', 'Has a disability', { nameFr: 'Handicap', sensitive: true }),
    household: await add('number', 'Household size'),
    boat: await add('text', 'Name of the boat'),
  };
};
