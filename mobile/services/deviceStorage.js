// A phone's storage is the app's own and stays, and the app itself is installed.

export const claimStorage = async () => 'local';

export const askToKeepStorage = async () => ({ isPersistent: true });

export const whenInstalled = async () => {};
