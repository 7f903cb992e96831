import { usePublicRead } from '../../hooks/usePublicRead';

/** Whether the server still needs its first administrator, and whether it sends mail. */
export const useEntryOptions = () => usePublicRead('/auth/options');
