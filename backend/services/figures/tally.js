import { FIGURES } from '../../../common/rules/periodReport.js';
import { countPicked, FIGURE_RULES, nextPass } from './figures.js';

// The figures that a fact adds to are a number with a bit for each, so that one pass over a group counts them all.
const BY_BIT = FIGURES.filter((figure) => FIGURE_RULES[figure].takes);
const RULES = BY_BIT.map((figure) => FIGURE_RULES[figure]);
const SUMS = RULES.map(({ sums }) => sums);

const bitsWhere = (test) => RULES.reduce((bits, rule, bit) => (test(rule) ? bits | (1 << bit) : bits), 0);
const [OF_PERSON, OF_ENROLLMENT, OF_COURSE] = ['person', 'enrollment', 'course'].map((unit) =>
  bitsWhere(({ counts, sums }) => counts === unit && !sums),
);
const SUMMED = bitsWhere(({ sums }) => sums);

/** Those of `bits` in which this person, enrollment or course has not yet been counted in this pass. */
const newTo = (counted, bits, pass) => {
  if (bits === 0) return 0;
  const before = counted.pass === pass ? counted.countedIn : 0;
  counted.pass = pass;
  counted.countedIn = before | bits;
  return bits & ~before;
};

const tally = (facts) => {
  const [totals, pass] = [BY_BIT.map(() => 0), nextPass()];
  for (const fact of facts) {
    const { addsTo } = fact;
    let added = addsTo & SUMMED;
    added |= newTo(fact.person, addsTo & OF_PERSON, pass);
    added |= newTo(fact.enrollment, addsTo & OF_ENROLLMENT, pass);
    added |= newTo(fact.course, addsTo & OF_COURSE, pass);
    for (let bit = 0; added > 0; bit++, added >>= 1) if (added & 1) totals[bit] += SUMS[bit] ? fact[SUMS[bit]] : 1;
  }
  return totals;
};

/** Gives a function from the selection, or any group of it, to its `figures`. */
export const figureCounter = (selection) => {
  for (const fact of selection.facts) fact.addsTo = bitsWhere(({ takes }) => takes(fact, selection));
  return (group, figures = FIGURES) => {
    const totals = tally(group.facts);
    const valueOf = (figure) => totals[BY_BIT.indexOf(figure)] ?? countPicked(figure, FIGURE_RULES[figure].pick(group));
    return Object.fromEntries(figures.map((figure) => [figure, valueOf(figure)]));
  };
};
