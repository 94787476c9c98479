import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../hooks/use-theme';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Reveals Delete on a left swipe; `onDelete` asks for confirmation. Inert without `onDelete`. */
export function SwipeToDelete({ name, onDelete, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  if (!onDelete) return children;

  function handleDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderAction() {
    return (
      <Touchable
        aria-label={t('common.deleteNamed', { name })}
        aria-hidden={!isOpen}
        focusable={isOpen}
        onPress={handleDelete}
        style={[styles.action, { backgroundColor: colors.danger }]}
      >
        <Icon name="trash-outline" color="onPrimary" />
        <AppText variant="label" color="onPrimary">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    minWidth: 88,
    marginLeft: spacing.small,
    paddingHorizontal: spacing.gap,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radius.card,
  },
});
