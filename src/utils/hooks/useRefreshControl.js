import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { refreshAllData } from '../../actions/sync';

import { useColors } from './useColors';

/** Returns the `refreshControl` element of a pull-to-refresh list. */
export function useRefreshControl(controlProps) {
  const dispatch = useDispatch();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(refreshAllData());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
