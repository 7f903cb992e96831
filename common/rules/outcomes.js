import { schemaOf } from '../records/columns.js';
import { followUps, handovers, VISIT_OUTCOMES } from '../records/outcomes.js';

export { VISIT_OUTCOMES };

export const followUpSchema = schemaOf(followUps);
export const handoverSchema = schemaOf(handovers);

/** A form takes no interview without its main answer, which the report would read as "not applying". */
export const visitFormSchema = followUpSchema.shape({
  applying: followUpSchema.fields.applying.when('outcome', { is: 'interviewed', then: (rule) => rule.required() }),
});

/** Only an interview gives answers, and only someone who uses what they learnt can tell which subjects. */
export const tidyVisit = (visit) => {
  if (visit.outcome !== 'interviewed') return { ...visit, applying: null, subjectIds: [], answers: {} };
  return visit.applying ? visit : { ...visit, subjectIds: [] };
};

/** The `nthTime` of a handover whose giver knows of these `earlier` ones, of the same item to the same student. */
export const nthTimeAfter = (earlier) => Math.max(0, ...earlier.map(({ nthTime }) => nthTime)) + 1;

/** `[handover, nthTime]` for those that must change so that these, of one item to one student, all stand as meant. */
export const renumbered = (all) =>
  all
    .filter((handover) => all.find(({ nthTime }) => nthTime === handover.nthTime) !== handover)
    .map((handover, later) => [handover, nthTimeAfter(all) + later]);
