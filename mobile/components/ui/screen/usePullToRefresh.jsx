import { RefreshControl } from 'react-native';
import { colors } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';

/** A scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export const usePullToRefresh = (onRefresh) => {
  const [refresh, isRefreshing] = useAction(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
};
