import { ScrollView } from 'react-native';
import { screenContentStyles } from '../common/screen-content-styles';

/** Takes the place of the pages, and scrolls so that large text stays reachable. */
export function ViewerMessage({ children }) {
  return <ScrollView contentContainerStyle={screenContentStyles.content}>{children}</ScrollView>;
}
