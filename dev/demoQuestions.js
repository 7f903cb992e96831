import { answerKey } from '../common/rules/questions.js';
import { usualQuestions } from '../common/rules/usualQuestions.js';
import { bodyOf } from './apiClient.js';
import { seededChance } from './inventedPeople.js';

const INCOME = {
  about: 'followUp',
  type: 'choice',
  name: 'Income since the course',
  nameFr: 'Revenu depuis la formation',
  nameAr: 'الدخل منذ الدورة',
  choices: [
    { id: 'higher', name: 'Higher', nameFr: 'En hausse', nameAr: 'ارتفع' },
    { id: 'same', name: 'The same', nameFr: 'Inchangé', nameAr: 'لم يتغير' },
    { id: 'lower', name: 'Lower', nameFr: 'En baisse', nameAr: 'انخفض' },
  ],
};

const INVENTORS = {
  yesNo: (chance, { sensitive }) => chance.happens(sensitive ? 0.12 : 0.4),
  choice: (chance, { choices }) => (chance.happens(0.6) ? choices[0] : chance.oneOf(choices)).id,
  number: (chance) => 2 + chance.below(10),
};

export const inventAnswers = (chance, questions) =>
  Object.fromEntries(questions.map((question) => [question.id, INVENTORS[question.type](chance, question)]));

/** Adds the demo's questions `about` students or visits. Gives the function that invents one record's answers. */
export const addDemoQuestions = async (admin, about) => {
  const chance = seededChance(`answers ${about}`);
  const questions = [];
  for (const question of about === 'student' ? usualQuestions() : [INCOME])
    questions.push(await bodyOf(admin.post('/questions', question)));
  return () => inventAnswers(chance, chance.happens(0.85) ? questions : []);
};

/** Gives each of the demo's projects an indicator that counts by a sensitive answer. */
export const addDemoAnswerIndicators = async (admin) => {
  const { questions, projects } = await bodyOf(admin.get('/reference'));
  const disability = questions.find(({ type, sensitive }) => type === 'yesNo' && sensitive);
  const indicator = {
    name: 'People with a disability trained',
    nameFr: 'Personnes en situation de handicap formées',
    nameAr: 'المتدربون من ذوي الإعاقة',
    figure: 'trained',
    filters: { answer: answerKey(disability.id, true) },
    finalTarget: 25,
  };
  for (const { id: projectId } of projects) await bodyOf(admin.post('/indicators', { ...indicator, projectId }));
};
