/** React Native for Web has no such gesture, and its RefreshControl would apply the scroll view's margins twice. */
export const usePullToRefresh = () => undefined;
