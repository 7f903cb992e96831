import { FIGURES, OUT_OF } from '../../../common/rules/periodReport.js';
import { countPicked, FIGURE_RULES, nextPass } from './figures.js';

// The figures that a fact adds to are a number with a bit for each, so that one pass over a group counts them all.
const BY_BIT = FIGURES.filter((figure) => FIGURE_RULES[figure].takes);
const RULES = BY_BIT.map((figure) => FIGURE_RULES[figure]);
const TAKES = RULES.map(({ takes }) => takes);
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

const addUp = (totals, bits, fact) => {
  for (let left = bits; left > 0;) {
    const bit = 31 - Math.clz32(left);
    totals[bit] += SUMS[bit] ? fact[SUMS[bit]] : 1;
    left ^= 1 << bit;
  }
};

/** The totals by bit of all `facts`, and then of those that pass each test of their person. */
const tally = (facts, tests) => {
  const [totals, pass] = [[null, ...tests].map(() => new Float64Array(BY_BIT.length)), nextPass()];
  for (const fact of facts) {
    const { addsTo } = fact;
    let added = addsTo & SUMMED;
    added |= newTo(fact.person, addsTo & OF_PERSON, pass);
    added |= newTo(fact.enrollment, addsTo & OF_ENROLLMENT, pass);
    added |= newTo(fact.course, addsTo & OF_COURSE, pass);
    if (added === 0) continue;
    addUp(totals[0], added, fact);
    for (let index = 0; index < tests.length; index++) if (tests[index](fact)) addUp(totals[index + 1], added, fact);
  }
  return totals;
};

const markFacts = (selection, bits) => {
  for (const fact of selection.facts) {
    let addsTo = 0;
    for (const bit of bits) if (TAKES[bit](fact, selection)) addsTo |= 1 << bit;
    fact.addsTo = addsTo;
  }
};

/**
 * Gives a function from the selection, or any group of it, to a list: its `figures`, and then theirs among the people who
 * pass each of `tests`. It marks the facts, so it serves only until the next is made.
 */
export const figureCounter = (selection, wanted = FIGURES) => {
  const bitOf = new Map(BY_BIT.map((figure, bit) => [figure, bit]).filter(([figure]) => wanted.includes(figure)));
  markFacts(selection, [...bitOf.values()]);
  return (group, figures = wanted, tests = []) =>
    tally(group.facts, tests).map((totals, index) => {
      const valueOf = (figure) => {
        const { pick, movesWithStart } = FIGURE_RULES[figure];
        if (bitOf.has(figure) && !(movesWithStart && group.from !== selection.from)) return totals[bitOf.get(figure)];
        if (totals[bitOf.get(OUT_OF[figure])] === 0) return 0;
        return countPicked(figure, index === 0 ? pick(group) : pick(group).filter(tests[index - 1]));
      };
      return Object.fromEntries(figures.map((figure) => [figure, valueOf(figure)]));
    });
};
