// Long enough to take in a cut or two.
const JUDGED_MS = 90_000;
const LONG_MS = 10_000;

/**
 * Gives a function that is told how much of a transfer is `left`, and says how it stands, or null once nothing is.
 * `msLeft` is null until two steps have shown the speed. A transfer `isLong` once it has been worth showing.
 */
export const createCountdown = () => {
  let standing = null;
  let steps = [];

  return (left) => {
    if (left === 0) {
      steps = [];
      return (standing = null);
    }
    const now = performance.now();
    const moved = Math.max((standing?.left ?? 0) - left, 0);
    const done = (standing?.done ?? 0) + moved;
    steps = steps.filter(({ at }) => now - at < JUDGED_MS);
    if (moved > 0) steps.push({ at: now, done });

    const [first, last] = [steps[0], steps.at(-1)];
    const msLeft = first === last ? null : (left * (last.at - first.at)) / (last.done - first.done);
    return (standing = { left, done, msLeft, isLong: standing?.isLong || msLeft > LONG_MS });
  };
};
