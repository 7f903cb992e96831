export const ignore = () => {};

/** Runs `task` one at a time. Calls made during a run share the next one, so each sees a run that began after it. */
export const oneAtATime = (task) => {
  let last = Promise.resolve();
  let next = null;
  return () => {
    if (!next) {
      next = last.then(() => {
        next = null;
        return task();
      });
      last = next.catch(ignore);
    }
    return next;
  };
};

/** Waits until `work` ends, well or badly, but no longer than `limit` ms. */
export const waitAtMost = (limit, work) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, limit);
    work.catch(ignore).then(() => resolve(clearTimeout(timer)));
  });

/** Gives `inTurn(work)`, which runs each piece of work once the one before it has ended. */
export const inTurns = () => {
  let last = Promise.resolve();
  return (work) => (last = last.catch(ignore).then(work));
};
