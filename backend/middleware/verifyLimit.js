import { limitRequests } from './rateLimits.js';

/** One count for the public page and its API route. */
export const limitVerifications = limitRequests({ name: 'verify', limit: 60, minutes: 1 });
