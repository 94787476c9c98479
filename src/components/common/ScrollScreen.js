import { ScrollView } from 'react-native';
import { PullToRefresh } from './PullToRefresh';
import { Screen } from './Screen';
import { screenContentStyles } from './screen-content-styles';

/** A Screen whose children scroll, inside the gutter and with the standard gap between them. */
export function ScrollScreen({ isRefreshable = false, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
        contentContainerStyle={[
          screenContentStyles.content,
          screenProps.floatingButton && screenContentStyles.floatingButtonClearance,
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
