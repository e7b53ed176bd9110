import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../themes/theme';
import { useServices } from './useServices';

/** Props for a `RefreshControl`. It spins only for a pull, not for each background sync. */
export function useRefresh(): RefreshControlProps {
  const { sync } = useServices();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    tintColor: colors.muted,
    colors: [colors.accent],
    progressBackgroundColor: colors.card,
    async onRefresh() {
      setRefreshing(true);
      await sync.refresh();
      setRefreshing(false);
    },
  };
}
