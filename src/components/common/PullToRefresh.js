import { RefreshControl } from 'react-native';
import { useRefresh } from '../../hooks/use-refresh';
import { useTheme } from '../../hooks/use-theme';

/** On Android a ScrollView passes itself and its style to its refresh control as props. */
export function PullToRefresh(scrollViewProps) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...scrollViewProps}
    />
  );
}
