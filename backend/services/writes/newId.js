import { v7 } from 'uuid';

/** Ids are in the order of time, so new rows fill an index page after page, instead of touching all of it. */
export const newId = () => v7();
