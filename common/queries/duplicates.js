export const DUPLICATE_READS = {};
