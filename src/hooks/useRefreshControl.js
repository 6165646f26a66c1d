import {useState} from 'react';
import {RefreshControl} from 'react-native';
import useColors from './useColors';
import useIsOnline from './useIsOnline';

/** Returns the pull-to-refresh element of `query`; background refetches are silent. */
const useRefreshControl = (query, {isEnabled = true} = {}) => {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  return (
    query && (
      <RefreshControl
        enabled={isEnabled}
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        tintColor={colors.textSecondary}
      />
    )
  );
};

export default useRefreshControl;
