import { addDays, formatISO, parseISO } from 'date-fns';

// The part of plainRecount.js that counts an enrollment's `visits` and `handovers`.

const peopleIn = (rows) => [...new Set(rows.map(({ student }) => student))];

export const plainOutcomes = (enrollments, { from, to, today, within, completes, followUpEnabled, followUpDays }) => {
  const lastDay = to < today ? to : today;
  const isDead = (student) =>
    enrollments.some(
      (row) => row.student === student && row.visits.some(({ outcome, date }) => outcome === 'died' && date <= lastDay),
    );
  const dueDate = ({ course }) =>
    formatISO(addDays(parseISO(course.endDate), followUpDays), { representation: 'date' });
  const isWaitingOn = (row, day) =>
    day >= dueDate(row) && !row.visits.some(({ outcome, date }) => outcome !== 'notFound' && date < day);
  const waited = (row) =>
    followUpEnabled &&
    row.course.kind !== 'awareness' &&
    completes(row) &&
    [from, dueDate(row)].some((day) => within(day) && isWaitingOn(row, day));

  const visitsOf = (row) => row.visits.filter(({ date }) => within(date));
  const interviewsOf = (row) => visitsOf(row).filter(({ outcome }) => outcome === 'interviewed');
  const handoversOf = (row, itemId) =>
    row.handovers.filter((one) => within(one.date) && one.itemId === (itemId ?? one.itemId));
  const isDue = (row) =>
    interviewsOf(row).length > 0 || (!isDead(row.student) && (visitsOf(row).length > 0 || waited(row)));

  return {
    counts: (row) => isDue(row) || handoversOf(row).length > 0,

    followUp(rows, subjectId) {
      const wasAsked = ({ applying, subjectIds }) => !subjectId || !applying || subjectIds.length > 0;
      const saysYes = ({ applying, subjectIds }) => applying && (!subjectId || subjectIds.includes(subjectId));
      const byPerson = peopleIn(rows)
        .map((student) =>
          rows
            .filter((row) => row.student === student)
            .flatMap(interviewsOf)
            .filter(wasAsked),
        )
        .filter((own) => own.length > 0);
      return {
        due: peopleIn(rows.filter(isDue)).length,
        followedUp: byPerson.length,
        applying: byPerson.filter((own) => own.some((one) => saysYes(one) && own.every(({ date }) => date <= one.date)))
          .length,
      };
    },

    kits: (rows, itemId) => ({
      equipped: peopleIn(rows.filter((row) => handoversOf(row, itemId).length > 0)).length,
      ...(itemId && {
        quantity: rows.flatMap((row) => handoversOf(row, itemId)).reduce((sum, one) => sum + one.quantity, 0),
      }),
    }),
  };
};
