// A refresh control that spins for a pull, and not for background refreshes.

import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme/useColors';

export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.muted}
      colors={[colors.brand]}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
