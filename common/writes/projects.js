import { LANGUAGES, translator } from '../locales/index.js';
import { getIndicator } from '../queries/indicators.js';
import { readAnswerFilter } from '../queries/questions.js';
import { findRow, findRows } from '../queries/rows.js';
import { toColumns } from '../records/columns.js';
import { indicators } from '../records/indicators.js';
import { validate } from '../rules/fields.js';
import { filtersIn } from '../rules/periodReport.js';
import { assignmentSchema, indicatorSchema, MOST_INDICATORS } from '../rules/projects.js';
import { NAME_FIELDS } from '../rules/reference.js';
import { found, Refusal, requireVersion } from '../rules/refusal.js';
import { filterRules, pointerRules, pointsAt, requireAll } from './checks.js';

const USUAL_FIGURES = ['people', 'trained', 'personDays', 'coursesHeld', 'improved'];

const requireRoom = (siblings, added) => {
  if (siblings.length + added > MOST_INDICATORS)
    throw new Refusal(409, 'too_many_indicators', { values: { most: MOST_INDICATORS } });
};

const checkIndicator = async (db, input, current) => {
  const { filters, ...indicator } = validate(indicatorSchema, input);
  // One that it already has may name a village that has since been merged.
  const newFilters = Object.fromEntries(Object.entries(filters).filter(([name, id]) => id !== current?.filters[name]));
  await requireAll(db, ...pointerRules('indicators', indicator), ...filterRules(newFilters, 'filters.'));
  await readAnswerFilter(db, filters.answer);
  if (indicator.projectId !== current?.projectId)
    requireRoom(await findRows(db, 'indicators', { projectId: indicator.projectId }), 1);
  return { ...indicator, filters: filtersIn(filters), id: input.id };
};

const addIndicator = async (tx, { id, ...indicator }) => {
  const siblings = await findRows(tx.db, 'indicators', { projectId: indicator.projectId });
  const position = Math.max(0, ...siblings.map((sibling) => sibling.position)) + 1;
  await tx.insert('indicators', [{ id, ...toColumns(indicators, indicator), position, updatedAt: tx.now }]);
};

const savedIndicator = ({ db }, { id }) => getIndicator(db, { id });

export const createIndicator = {
  method: 'post',
  path: '/indicators',
  status: 201,
  access: 'administer',
  creates: 'indicators',
  schema: indicatorSchema,
  check: ({ db }, input) => checkIndicator(db, input),
  apply: addIndicator,
  answer: savedIndicator,
};

export const updateIndicator = {
  method: 'put',
  path: '/indicators/:id',
  status: 200,
  access: 'administer',
  schema: indicatorSchema,

  async check(tx, input) {
    const current = await savedIndicator(tx, input);
    requireVersion(current, input.updatedAt);
    return checkIndicator(tx.db, { ...current, ...input }, current);
  },

  apply: (tx, { id, ...indicator }) => tx.updateIfThere('indicators', { id }, toColumns(indicators, indicator)),
  answer: savedIndicator,
};

export const deleteIndicator = {
  method: 'delete',
  path: '/indicators/:id',
  status: 204,
  access: 'administer',
  check: savedIndicator,
  apply: (tx, { id }) => tx.remove('indicators', { id }),
};

const usualNames = (figure) =>
  Object.fromEntries(
    LANGUAGES.map((language) => [NAME_FIELDS[language], translator(language)(`projects.usual.${figure}`)]),
  );

/** Adds those of the figures that most funders ask for which the project doesn't yet follow unfiltered. */
export const addUsualIndicators = {
  method: 'post',
  path: '/projects/:id/usual-indicators',
  status: 201,
  access: 'administer',

  async check({ db, newId }, { id: projectId }) {
    found(await findRow(db, 'projects', { id: projectId }));
    const siblings = await findRows(db, 'indicators', { projectId });
    const isLacking = (usual) => !siblings.some(({ figure, filters }) => figure === usual && filters === '{}');
    const items = USUAL_FIGURES.filter(isLacking).map((figure) => {
      const names = usualNames(figure);
      return { id: newId(), projectId, name: names.nameEn, ...names, figure, filters: {}, yearTargets: {} };
    });
    requireRoom(siblings, items.length);
    return { items };
  },

  async apply(tx, { items }) {
    for (const item of items) await addIndicator(tx, item);
  },

  answer: async (tx, { items }) => ({ items: await Promise.all(items.map((item) => savedIndicator(tx, item))) }),
};

/** Puts courses in a project, or in none. It is the one change that an archived course takes. */
export const assignCourses = {
  method: 'post',
  path: '/project-assignments',
  status: 204,
  access: 'administer',
  schema: assignmentSchema,

  async check({ db }, input) {
    const { projectId, courseIds } = validate(assignmentSchema, input);
    await requireAll(db, pointsAt('projects', 'projectId', projectId), pointsAt('courses', 'courseIds', courseIds));
    return { projectId, courseIds };
  },

  async apply(tx, { projectId, courseIds }) {
    for (const course of await findRows(tx.db, 'courses', { id: courseIds }))
      if (course.projectId !== projectId) await tx.update('courses', course, { projectId });
  },
};
