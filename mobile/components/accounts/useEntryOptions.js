import { useRead } from '../../hooks/useRead';

/** Whether the server still needs its first administrator, and whether it sends mail. Asked afresh by each screen. */
export const useEntryOptions = () => useRead('/auth/options', {}, { staleTime: 0, gcTime: 0 });
