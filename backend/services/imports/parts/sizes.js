/** The steps that are checked and written together. A part holds at least one such batch. */
export const STEPS_PER_BATCH = 400;

/** A part starts no batch after this long. With its history and its commit, it holds others up about twice as long. */
export const PART_MS = 250;
