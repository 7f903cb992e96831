import { FIGURES } from '../../../common/rules/periodReport.js';
import { answerKey, questionIdIn } from '../../../common/rules/questions.js';
import { readHiddenIds } from '../../../common/scope/sensitive.js';
import { scopeOf } from '../../../common/scope/within.js';
import { groupBy } from '../figures/breakdowns.js';
import { FIGURE_RULES } from '../figures/figures.js';
import { groupsToHide, isWholePeriod } from './smallGroups.js';

// What each leaves of its whole is a group too: the men, the older, those not interviewed, those not applying.
const WHOLES = { women: 'people', youth: 'people', followedUp: 'due', applying: 'followedUp' };

/** Any other filter could be turned around, and one report be subtracted from another. */
const isUnnarrowed = (db, { filters: { projectId, placeBy, ...others }, regionIds }) =>
  Object.keys(others).length === 0 && String(regionIds) === String(Object.values(scopeOf(db)?.places ?? {}).flat());

const shownRows = (rows, figure, programmeRows) => {
  // Only a count of people tells how small its group is.
  if (FIGURE_RULES[figure].counts !== 'person' || FIGURE_RULES[figure].sums) return [];
  const groups = rows.map((row) => ({
    row,
    isAnswer: row.key !== answerKey(questionIdIn(row.key)),
    size: row[figure],
    people: row.people,
    others: [
      ...(WHOLES[figure] ? [row[WHOLES[figure]]] : []),
      ...programmeRows.filter(({ key }) => key === row.key).map((whole) => whole[figure]),
    ],
  }));
  const hidden = groupsToHide(groups);
  return groups.filter((group) => !hidden.includes(group)).map(({ row }) => row);
};

/**
 * A period report as this reader may have it: for a viewer, null stands for each sensitive figure that is hidden.
 * `countProgramme()` gives today's rows by answer with no filter. Without it, all of them are hidden.
 */
export const hideInReport = async (db, report, countProgramme) => {
  const hiddenIds = await readHiddenIds(db);
  const tables = [...groupBy(report.byAnswer ?? [], ({ key }) => questionIdIn(key))];
  if (!tables.some(([id]) => hiddenIds.includes(id))) return report;

  const mayShow = countProgramme && isWholePeriod(report) && isUnnarrowed(db, report);
  const programmeRows = mayShow && (report.filters.projectId || report.keptAt) ? await countProgramme() : [];
  const hideIn = (rows) => {
    const told = rows.map(({ key }) => ({ key }));
    for (const figure of FIGURES) {
      const shown = mayShow ? shownRows(rows, figure, programmeRows) : [];
      rows.forEach((row, index) => (told[index][figure] = shown.includes(row) ? row[figure] : null));
    }
    return told;
  };
  return { ...report, byAnswer: tables.flatMap(([id, rows]) => (hiddenIds.includes(id) ? hideIn(rows) : rows)) };
};
