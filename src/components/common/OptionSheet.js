import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { ModalOverlay } from './ModalOverlay';

// iOS dismisses a system picker together with the modal that it was presented from.
const DISMISSAL_DURATION_MS = 300;

/**
 * Mount it while it is open. `options` are `{ value, label, description, icon, color }`. It calls
 * `onClose` before `onSelect(value)`; set `opensModal` if `onSelect` opens a picker or a dialog.
 */
export function OptionSheet({ title, options, opensModal = false, onSelect, onClose }) {
  const { t } = useTranslation();

  function selectOption(value) {
    onClose();
    if (opensModal) {
      setTimeout(() => onSelect(value), DISMISSAL_DURATION_MS);
    } else {
      onSelect(value);
    }
  }

  return (
    <ModalOverlay justifyContent="flex-end" label={title} onClose={onClose}>
      <Card isPadded={false} style={styles.sheet}>
        <AppText role="heading" variant="header" style={styles.title}>
          {title}
        </AppText>
        {options.map(({ value, label, description, icon, color }) => (
          <ListRow
            key={value}
            aria-label={label}
            accessibilityHint={description}
            icon={icon}
            color={color}
            title={label}
            subtitle={description}
            onPress={() => selectOption(value)}
          />
        ))}
        <View style={styles.footer}>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </View>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.pill },
  title: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: spacing.small },
  footer: { padding: spacing.gutter, paddingTop: spacing.small },
});
