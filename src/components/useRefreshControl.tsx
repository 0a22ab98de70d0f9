import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';

/** Pull to refresh. The spinner shows only for the user's pull, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
