import { PNG } from 'pngjs';
import { projectYearOf } from '../common/rules/projects.js';
import { bodyOf } from './apiClient.js';
import { seededChance } from './inventedPeople.js';
import { day } from './records.js';

const PROJECTS = [
  {
    name: 'Pêche et pisciculture du fleuve',
    nameAr: 'مشروع الصيد والاستزراع في النهر',
    nameEn: 'River fishing and fish farming',
    funder: 'Fonds des Deux Rives',
    yearStartMonth: 1,
  },
  {
    name: 'Femmes et jeunes de la filière',
    nameAr: 'مشروع نساء القطاع وشبابه',
    nameEn: 'Women and youth in fisheries',
    funder: 'Blue Heron Trust',
    yearStartMonth: 7,
    youthMinAge: 18,
    youthMaxAge: 30,
  },
];
const YEAR_TARGETS = { people: 150, trained: 120, personDays: 900, coursesHeld: 8, improved: 100 };
const [WIDTH, HEIGHT, LINE] = [300, 420, 20];

/** A ruled page with a wavy signature on each line. */
const drawSignedSheet = () => {
  const data = Buffer.alloc(WIDTH * HEIGHT, 250);
  for (let y = 2 * LINE; y < HEIGHT; y += LINE) {
    data.fill(170, y * WIDTH + LINE, (y + 1) * WIDTH - LINE);
    for (let x = 190; x < 260; x += 0.2)
      data[Math.round(y - 9 + 6 * Math.sin(x / 2) * Math.cos(x / 9 + y)) * WIDTH + Math.round(x)] = 40;
  }
  return PNG.sync.write(
    { width: WIDTH, height: HEIGHT, data },
    { colorType: 0, inputColorType: 0, inputHasAlpha: false },
  );
};

const addProject = async ({ post, put }, fields, courses) => {
  const startDate = `${courses
    .map((course) => course.startDate)
    .sort()[0]
    .slice(0, 7)}-01`;
  const project = await post('/projects', { ...fields, startDate });
  await post('/project-assignments', { projectId: project.id, courseIds: courses.map(({ id }) => id) });
  const thisYear = Number(projectYearOf(project, day(0)));
  for (const { id, figure, updatedAt } of (await post(`/projects/${project.id}/usual-indicators`)).items) {
    const target = YEAR_TARGETS[figure];
    const yearTargets = { [thisYear - 2]: target / 2, [thisYear - 1]: target, [thisYear]: target };
    await put(`/indicators/${id}`, { yearTargets, finalTarget: 2 * target, updatedAt });
  }
};

/** Shares the demo's `courses` between two funders, and gives most of those that have ended scores and a signed sheet. */
export const addDemoProjects = async ({ admin, post, put }, courses) => {
  const chance = seededChance('projects');
  const sheet = drawSignedSheet();
  for (const [index, fields] of PROJECTS.entries())
    await addProject(
      { post, put },
      fields,
      courses.filter((_, nth) => nth % PROJECTS.length === index),
    );

  for (const { id, kind, studentIds } of courses.filter(({ endDate }) => endDate < day(-15))) {
    await bodyOf(
      admin.post(`/courses/${id}/attachments`).field('kind', 'signedSheet').attach('file', sheet, 'sheet.png'),
    );
    const records = studentIds.map((studentId) => {
      const scoreBefore = 25 + chance.below(35);
      return { studentId, scoreBefore, scoreAfter: scoreBefore - 5 + chance.below(40) };
    });
    if (kind !== 'awareness') await put(`/courses/${id}/scores`, { records });
  }
};
