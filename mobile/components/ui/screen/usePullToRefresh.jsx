import { Platform, RefreshControl } from 'react-native';
import { colors } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';

/** A scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export const usePullToRefresh = (onRefresh) => {
  const [refresh, isRefreshing] = useAction(onRefresh);
  // A browser has no such gesture, and its RefreshControl would apply the scroll view's margins twice.
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
};
