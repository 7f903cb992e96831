export const CERTIFICATE_READS = {};
