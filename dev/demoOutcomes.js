import { daysAfter } from '../common/rules/dates.js';
import { bodyOf } from './apiClient.js';
import { addDemoQuestions } from './demoQuestions.js';
import { seededChance } from './inventedPeople.js';
import { day } from './records.js';

// Each with how many a person gets, and the specialty whose courses hand it out.
const ITEMS = [
  [{ name: 'Gill net', nameFr: 'Filet maillant', nameAr: 'شبكة خيشومية' }, 1, 'Inland fishing techniques'],
  [{ name: 'Fingerlings', nameFr: 'Alevins', nameAr: 'إصبعيات' }, 500, 'Fish farming'],
  [{ name: 'Smoking oven', nameFr: 'Four de fumage', nameAr: 'فرن تدخين' }, 1, 'Fish processing'],
];
const MISSED = ['notFound', 'notFound', 'notFound', 'moved', 'moved', 'refused', 'died'];
const NOTES = ['Vend au marché deux fois par semaine.', 'Manque de matériel.', 'الدخل تحسّن منذ الدورة.'];

/** Adds kits and follow-up visits to the demo programme, in one batch. The latest courses are left to visit. */
export const addDemoOutcomes = async (admin) => {
  const chance = seededChance('outcomes');
  const list = async (path) => (await bodyOf(admin.get(path, { pageSize: 500 }))).items;
  const writes = [];
  const add = (path, body) => writes.push({ key: chance.id(), method: 'post', path, body });
  await bodyOf(admin.put('/settings', { followUpEnabled: true }));

  const [courses, specialties] = [await list('/courses'), await list('/specialties')];
  for (const [names, quantity, specialty] of ITEMS) {
    const { id: itemId } = await bodyOf(admin.post('/items', names));
    const served = new Set();
    const specialtyId = specialties.find(({ name }) => name === specialty).id;
    for (const course of courses) {
      if (course.specialtyId !== specialtyId || course.endDate > day(-45)) continue;
      for (const { studentId, completed } of await list(`/courses/${course.id}/kits`)) {
        if (!completed || served.has(studentId)) continue;
        served.add(studentId);
        add('/handovers', { studentId, courseId: course.id, itemId, quantity, handedOn: course.endDate });
      }
    }
  }
  // As two phones would record it.
  add('/handovers', writes[0].body);

  const inventAnswers = await addDemoQuestions(admin, 'followUp');
  for (const { studentId, courseId, subjectIds, dueOn } of await list('/due-visits')) {
    const visitDate = daysAfter(dueOn, chance.below(12));
    if (visitDate > day(0) || chance.happens(0.05)) continue;
    const outcome = chance.happens(0.85) ? 'interviewed' : chance.oneOf(MISSED);
    add('/follow-ups', {
      ...{ studentId, courseId, visitDate, outcome },
      answers: outcome === 'interviewed' ? inventAnswers() : {},
      applying: chance.happens(0.7),
      subjectIds: chance.someOf(subjectIds, 1 + chance.below(subjectIds.length)),
      note: chance.happens(0.2) ? chance.oneOf(NOTES) : null,
    });
  }

  const refused = (await bodyOf(admin.post('/writes', { writes }))).results.find(({ status }) => status !== 201);
  if (refused) throw new Error(refused.body.message);
};
