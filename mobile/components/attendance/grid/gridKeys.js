import { MARKS } from '../../../../common/rules/attendance.js';

/** The mark that a key stands for: its number on any keyboard, or the first letter of its word here or in English. */
export const markOfKey = ({ key, code }, t) =>
  MARKS.find(
    (mark, index) =>
      code === `Digit${index + 1}` ||
      [String(index + 1), mark[0], t(`mark.${mark}`)[0].toLowerCase()].includes(key.toLowerCase()),
  );

/** How many `[rows, days]` an arrow moves the cursor. */
export const stepOfKey = ({ key }, isRtl) =>
  ({ ArrowUp: [-1, 0], ArrowDown: [1, 0], ArrowLeft: [0, isRtl ? 1 : -1], ArrowRight: [0, isRtl ? -1 : 1] })[key];

/** The cell after a mark: the next name, then the top of the next day. The last cell stays. */
export const nextCell = ({ row, day }, rowCount, dayCount) => {
  if (row + 1 < rowCount) return { row: row + 1, day };
  return day + 1 < dayCount ? { row: 0, day: day + 1 } : { row, day };
};
