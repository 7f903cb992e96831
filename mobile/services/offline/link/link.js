import { createPace } from './pace.js';

const MINUTE = 60_000;
// One slow reply may only have been a large one.
const REPLIES_JUDGED = 3;

// Each `first` takes about five seconds at 40 kbit/s.
const createPaces = () => ({
  writes: createPace({ least: 1, first: 100, most: 500 }),
  rows: createPace({ least: 20, first: 500, most: 5000 }),
  // Many proxies refuse a body of more than a megabyte.
  fileBytes: createPace({ least: 2000, first: 25_000, most: 1_000_000 }),
});

/** What the last calls showed of the server: whether it answers, how quickly, and how far its clock is from the device's. */
export const createLink = ({ deviceTime = Date.now, quickMs = 500, onChange = () => {} }) => {
  let heardAt = null;
  let replyTimes = [];

  const link = {
    isUp: true,
    isQuick: true,
    offset: 0,
    paces: createPaces(),
    /** Counts the batches, pages and pieces that have crossed. */
    progress: 0,
    now: () => new Date(deviceTime() + link.offset).toISOString(),
    /** False also when the device's clock has jumped since the last reply. */
    isClockFresh: () => heardAt !== null && Math.abs(deviceTime() - heardAt) < 2 * MINUTE,
    recallOffset: (offset) => heardAt === null && set({ offset }),

    markDown() {
      replyTimes = [];
      set({ isUp: false, isQuick: false });
    },

    onReply({ headers, elapsed }) {
      heardAt = deviceTime();
      replyTimes = [...replyTimes, elapsed].slice(-REPLIES_JUDGED);
      const offset = Number(headers['sanara-time']) - heardAt;
      set({
        isUp: true,
        isQuick: replyTimes.some((time) => time < quickMs),
        // Less than this is the reply's own travel time.
        offset: Math.abs(offset - link.offset) > Math.max(MINUTE, elapsed) ? offset : link.offset,
      });
    },
    onFailure: ({ status }) => status === 0 && link.markDown(),
  };
  const set = (change) => onChange(Object.assign(link, change));

  return link;
};
