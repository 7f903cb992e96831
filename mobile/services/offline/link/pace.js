// Long enough that the round trip is a small part of it, and short enough that a cut loses little.
const AIM_MS = 6000;
const MOST_GROWTH = 10;

/** How much to put in one request, in any unit: less after a failure, and after a success what would take `AIM_MS`. */
export const createPace = ({ least, first, most }) => {
  const resize = (size) => (pace.size = Math.max(least, Math.min(Math.round(size), most)));

  const pace = {
    size: first,

    /** Runs and times `request(size)`. A refusal by the server says nothing about the link. */
    async run(request) {
      const [size, startedAt] = [pace.size, performance.now()];
      try {
        const reply = await request(size);
        resize(size * Math.min(AIM_MS / (performance.now() - startedAt), MOST_GROWTH));
        return reply;
      } catch (error) {
        if (error.status === 0 || error.status === 413) resize(size / 2);
        throw error;
      }
    },

    /** For the end of a transfer, since the link may be far weaker by the next. */
    reset: () => resize(Math.min(pace.size, first)),
  };
  return pace;
};
