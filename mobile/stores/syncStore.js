import { create } from 'zustand';

/** How this device stands with the server. `unsent` lists the writes that wait, as `{ kind, input }`. */
export const useSync = create(() => ({ isOnline: true, unsent: [] }));
