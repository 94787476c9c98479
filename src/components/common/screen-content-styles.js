import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const screenContentStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    paddingBottom: spacing.large,
  },
  floatingButtonClearance: { paddingBottom: 104 },
});
