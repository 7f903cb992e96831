import { useFreshRead } from '../../hooks/useFreshRead';

/** Whether the server still needs its first administrator, and whether it sends mail. */
export const useEntryOptions = () => useFreshRead('/auth/options');
