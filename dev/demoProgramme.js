import { LEVELS } from '../common/rules/reference.js';
import { bodyOf } from './apiClient.js';
import { addDemoProjects } from './demoProjects.js';
import { addDemoOutcomes } from './demoOutcomes.js';
import { addDemoAnswerIndicators, addDemoQuestions } from './demoQuestions.js';
import { inventMark, inventName, inventPerson, seededChance } from './inventedPeople.js';
import { day } from './records.js';

// Each name is "Latin/Arabic". The places are real; which village lies in which municipality is only a likeness.
const PLACES = {
  'Trarza/الترارزة': {
    'Rosso/روصو': {
      'Rosso/روصو': ['Breun/ابرين', 'Tounguène/تونكن', 'Garak/كرك'],
      'Jedrel Mohguen/جدر المحكن': ['Baghdad/بغداد', 'Keur Madiké/كير ماديكي'],
    },
    'Tékane/انتيكان': { 'Tékane/انتيكان': ['Tékane/انتيكان', 'Gani/كاني', 'Dar Es Salam/دار السلام'] },
  },
  'Brakna/البراكنة': {
    'Boghé/بوكي': {
      'Boghé/بوكي': ['Sarandogou/ساراندوكو', 'Thiénel/تيينل'],
      'Dar El Barka/دار البركة': ['Dar Es Salam/دار السلام', 'Sinthiane/سينتيان'],
    },
  },
  'Gorgol/كوركول': {
    'Kaédi/كيهيدي': { 'Djéol/جول': ['Djéol/جول', 'Guiraye/كيراي'] },
    'M’Bout/امبود': { 'Foum Gleita/فم لكليته': ['Foum Gleita/فم لكليته', 'Bachatt/بشات'] },
  },
};

// In the order of the five training fields.
const FIELDS = [
  {
    share: 5,
    subjects: ['Montage des filets', 'Sécurité sur l’eau'],
    titles: ['Filets maillants et palangres', 'إصلاح الشباك وصيانتها'],
  },
  {
    share: 8,
    subjects: ['Qualité de l’eau', 'Alimentation', 'Alevinage'],
    titles: ['Tilapia pond basics', 'Élevage du silure en bassin'],
  },
  {
    share: 7,
    subjects: ['Fumage', 'Séchage et salage', 'Hygiène'],
    titles: ['Fumage au four amélioré', 'تجفيف الأسماك وتمليحها'],
  },
  {
    share: 2,
    subjects: ['Tenue de caisse', 'Vie associative'],
    titles: ['Comptes d’une coopérative', 'تسيير التعاونيات النسوية'],
  },
  {
    share: 3,
    subjects: ['Repos biologique', 'Tailles minimales'],
    titles: ['Protéger les frayères', 'الصيد المسؤول في النهر'],
  },
];
const QUALIFICATIONS = [
  'Ingénieur halieute',
  'BTS aquaculture',
  'Maître pêcheur',
  'Licence en gestion',
  'Certificat HACCP',
];
const COMMENTS = [
  'Démonstrations très claires.',
  'شرح واضح ومتابعة جيدة للمتدربين.',
  'Prévoir plus de pratique.',
  'Patient with beginners.',
];
// Days from today on which each six-day course starts: mostly past, three under way and two to come.
const COURSE_STARTS = [
  -400, -365, -330, -290, -255, -220, -190, -160, -130, -100, -80, -60, -45, -30, -14, -4, -3, -1, 9, 20,
];
// The two years before those, in two-day courses, which keeps the demo quick to load.
const EARLIER_STARTS = [-1090, -1000, -900, -810, -720, -630, -540, -460];

const addPlaces = async (post, tree, parentId = null, depth = 0) => {
  const villages = [];
  for (const [names, children] of Array.isArray(tree) ? tree.map((name) => [name]) : Object.entries(tree)) {
    const [name, nameAr] = names.split('/');
    const region = await post('/regions', { name, nameAr, level: LEVELS[depth], parentId });
    villages.push(...(children ? await addPlaces(post, children, region.id, depth + 1) : [region]));
  }
  return villages;
};

const addFields = async (post, chance) => {
  const fields = [];
  for (const [index, { id: specialtyId }] of (await post('/specialties/training-fields')).items.entries()) {
    const subjects = await Promise.all(FIELDS[index].subjects.map((name) => post('/subjects', { name, specialtyId })));
    const teachers = [];
    for (const role of ['teacher', 'assistant']) {
      const gender = chance.oneOf(['female', 'male']);
      const details = {
        phone: inventPerson(chance, 0).phone,
        specialtyIds: [specialtyId],
        qualifications: chance.someOf(QUALIFICATIONS, 1 + chance.below(2)),
      };
      teachers.push(await post('/teachers', { name: inventName(chance, gender), gender, role, ...details }));
    }
    fields.push({ ...FIELDS[index], specialtyId, subjectIds: subjects.map(({ id }) => id), teachers });
  }
  return fields;
};

const addStudents = async (post, chance, { villages, fields, inventAnswers }) => {
  const weighted = fields.flatMap(({ share, specialtyId }) => Array(share).fill(specialtyId));
  const students = [];
  for (const { id: villageId, name, nameAr } of villages) {
    const cooperative = chance.happens(0.5)
      ? await post('/cooperatives', { name: `Coopérative de ${name}`, nameAr: `تعاونية ${nameAr}`, villageId })
      : null;
    for (let left = 14 + chance.below(20); left > 0; left--) {
      const [specialtyId, second] = chance.someOf(weighted, 2);
      const links = {
        villageId,
        specialtyId,
        extraSpecialtyId: chance.happens(0.25) ? second : null,
        cooperativeId: chance.happens(0.6) ? cooperative?.id : null,
      };
      students.push(
        await post('/students', { ...inventPerson(chance, students.length), ...links, answers: inventAnswers() }),
      );
    }
  }
  return students;
};

// One pair that the likeness of names finds, and one that only a clerk could know of.
const addDuplicates = async (post, [{ villageId, specialtyId }]) => {
  const register = (fullName, birthDate) =>
    post('/students', { fullName, gender: 'female', birthDate, villageId, specialtyId });
  await register('Vatimetou Mint Moctar', '1986');
  await register('فاطمة منت المختار', '1986-04-12');
  const [first, second] = [await register('Salimata Wone', '1979'), await register('Néné Wone', '1983')];
  await post(`/duplicates/${first.id}/${second.id}/flag`);
};

const holdCourse = async ({ post, put }, chance, { start, end = start + 5, field, kind, village, students }) => {
  const { specialtyId, subjectIds, teachers, titles } = field;
  const staff = { leadTeacherId: teachers[0].id, assistantIds: [teachers[1].id] };
  const dates = { startDate: day(start), endDate: day(end) };
  const { id } = await post('/courses', {
    title: chance.oneOf(titles),
    kind,
    specialtyId,
    subjectIds,
    villageId: village.id,
    capacity: 30,
    ...dates,
    ...staff,
  });

  const neighbours = students.filter((student) => student.municipalityId === village.parentId);
  const studentIds = chance.someOf(neighbours, start > 0 ? 9 : 22 + chance.below(7)).map((student) => student.id);
  await post(`/courses/${id}/enrollments`, { studentIds });
  for (let offset = start; offset <= end && offset < 0; offset++) {
    await put(`/courses/${id}/attendance`, {
      sessionDate: day(offset),
      records: studentIds.map((studentId) => ({ studentId, status: inventMark(chance, 0.86) })),
    });
  }
  for (const teacher of end < 0 ? teachers : [])
    await put(`/courses/${id}/evaluations/${teacher.id}`, {
      score: 3 + chance.below(3),
      comment: chance.oneOf(COMMENTS),
    });
  return { id, kind, studentIds, ...dates };
};

/** Fills an empty register, through an administrator's `apiClient`, with invented people and courses around today. */
export const addDemoProgramme = async (admin) => {
  const post = (path, body) => bodyOf(admin.post(path, body));
  const put = (path, body) => bodyOf(admin.put(path, body));
  const chance = seededChance('demo');

  await put('/settings', {
    organisationName: 'Programme d’appui à la pêche continentale',
    timeZone: 'Africa/Nouakchott',
  });
  const villages = await addPlaces(post, PLACES);
  const fields = await addFields(post, chance);
  const inventAnswers = await addDemoQuestions(admin, 'student');
  const students = await addStudents(post, chance, { villages, fields, inventAnswers });
  await addDuplicates(post, students);
  const courses = [];
  for (const [index, start] of [...COURSE_STARTS, ...EARLIER_STARTS].entries()) {
    const field = fields[index % fields.length];
    const kind =
      field === fields.at(-1) ? 'awareness' : chance.oneOf(['training', 'training', 'training', 'rehabilitation']);
    const end = EARLIER_STARTS.includes(start) ? start + 1 : undefined;
    const village = chance.oneOf(villages);
    courses.push(await holdCourse({ post, put }, chance, { start, end, field, kind, village, students }));
  }
  await addDemoProjects({ admin, post, put }, courses);
  await addDemoAnswerIndicators(admin);
  for (const { id } of courses.filter(({ startDate }) => startDate < day(-70))) await post(`/courses/${id}/archive`);
  await addDemoOutcomes(admin);
};
