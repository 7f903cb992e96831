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

/** The cell so many `steps` on, counting down each day and then along. It stops at the first and the last. */
export const cellAfter = ({ row, day }, steps, { rows, days }) => {
  const index = Math.max(0, Math.min(day * rows + row + steps, rows * days - 1));
  return { row: index % rows, day: Math.floor(index / rows) };
};
