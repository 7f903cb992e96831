import { send } from '../../stores/register';

/** Saves an edit of `useSave`. The settings have no `updatedAt`, so the server goes by what the user has `seen`. */
export const saveSettings = ({ changes, seen }) => send('put', '/settings', { ...changes, seen });
