import { LANGUAGES, translator } from '../locales/index.js';
import { NAME_FIELDS } from './reference.js';

const USUAL = {
  disability: { type: 'yesNo', sensitive: true },
  householdHead: { type: 'yesNo' },
  householdSize: { type: 'number' },
  displacement: { type: 'choice', sensitive: true, choices: ['resident', 'displaced', 'refugee', 'returnee'] },
  livelihood: { type: 'choice', choices: ['fishing', 'ponds', 'processing', 'trade', 'farming', 'herding', 'other'] },
};

const namesOf = (key) => ({
  name: translator('en')(key),
  ...Object.fromEntries(LANGUAGES.map((language) => [NAME_FIELDS[language], translator(language)(key)])),
});

/** What most donors ask about students, ready to be created. */
export const usualQuestions = () =>
  Object.entries(USUAL).map(([key, { choices = [], ...facts }]) => ({
    about: 'student',
    ...facts,
    ...namesOf(`questions.usual.${key}`),
    choices: choices.map((id) => ({ id, ...namesOf(`questions.usualChoice.${id}`) })),
  }));
