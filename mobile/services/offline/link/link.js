const MINUTE = 60_000;

/** What the last calls showed of the server: whether it answers, and how far its clock is from the device's. */
export const createLink = ({ deviceTime = Date.now, onChange = () => {} }) => {
  let heardAt = null;

  const link = {
    isUp: true,
    offset: 0,
    now: () => new Date(deviceTime() + link.offset).toISOString(),
    /** False also when the device's clock has jumped since the last reply. */
    isClockFresh: () => heardAt !== null && Math.abs(deviceTime() - heardAt) < 2 * MINUTE,
    recallOffset: (offset) => heardAt === null && set({ offset }),
    markDown: () => set({ isUp: false }),

    onReply({ headers }) {
      heardAt = deviceTime();
      const offset = Number(headers['sanara-time']) - heardAt;
      // Less than a minute is the reply's own travel time.
      set({ isUp: true, offset: Math.abs(offset - link.offset) > MINUTE ? offset : link.offset });
    },
    onFailure: ({ status }) => status === 0 && link.markDown(),
  };
  const set = (change) => onChange(Object.assign(link, change));

  return link;
};
