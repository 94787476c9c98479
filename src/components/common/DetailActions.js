import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** The footer of a detail screen. Each button appears only with its handler. */
export function DetailActions({ onEdit, onDelete }) {
  const { t } = useTranslation();
  if (!onEdit) {
    return (
      onDelete && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={onDelete}
        />
      )
    );
  }
  return (
    <View style={styles.row}>
      {onDelete && (
        <IconButton
          variant="outlined"
          color="danger"
          icon="trash-outline"
          size={sizes.control}
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
      <Button icon="pencil" label={t('common.edit')} onPress={onEdit} style={styles.edit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  edit: { flex: 1 },
});
