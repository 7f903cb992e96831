/** A phone has no tab to close and no address to restore. */
export const useAddressGuard = () => () => {};
