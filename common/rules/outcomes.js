import { schemaOf } from '../records/columns.js';
import { followUps, handovers, VISIT_OUTCOMES } from '../records/outcomes.js';

export { VISIT_OUTCOMES };

export const followUpSchema = schemaOf(followUps);
export const handoverSchema = schemaOf(handovers);

/** Only an interview tells whether someone uses what they learnt, and only a yes tells which subjects. */
export const tidyVisit = (visit) => {
  const applying = visit.outcome === 'interviewed' ? visit.applying : null;
  return { ...visit, applying, subjectIds: applying ? visit.subjectIds : [] };
};

/** The `nthTime` of a handover whose giver knows of these `earlier` ones, of the same item to the same student. */
export const nthTimeAfter = (earlier) => Math.max(0, ...earlier.map(({ nthTime }) => nthTime)) + 1;
