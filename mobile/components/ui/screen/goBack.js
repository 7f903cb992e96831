import { router } from 'expo-router';

/** Returns to the screen before, or goes to `fallback` when this one was opened by its address. */
export const goBack = (fallback) => (router.canGoBack() ? router.back() : router.replace(fallback));
