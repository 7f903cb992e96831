/** Runs `work` once what was just rendered is on the screen, and `delay` ms more have passed. Gives `cancel`. */
export const afterPaint = (work, delay = 0) => {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, delay)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};
