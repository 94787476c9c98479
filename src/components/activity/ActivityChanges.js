import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUndoActivity } from '../../hooks/use-activity';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useEntries } from '../../hooks/use-entries';
import { useToast } from '../../hooks/use-toast';
import { spacing } from '../../theme';
import { formatActor, formatRecordName } from '../../utils/activity';
import { describeChange } from '../../utils/activity-changes';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChangedField } from './ChangedField';

/** The fields that a grantee's edit changed, and the button that undoes it. */
export function ActivityChanges({ vaultId, item }) {
  const { t } = useTranslation();
  const runAction = useConfirmedAction();
  const showToast = useToast();
  const undoMutation = useUndoActivity(vaultId);
  const entryType = useEntries(vaultId).data?.find(({ id }) => id === item.recordId)?.type;

  const confirmation = {
    icon: 'arrow-undo-outline',
    title: t('activity.undo.confirmTitle', { actor: formatActor(t, item) }),
    message: t('activity.undo.confirmMessage', { record: formatRecordName(t, item) }),
    confirmLabel: t('activity.undo.confirm'),
    cancelLabel: t('activity.undo.cancel'),
  };

  async function undoChange() {
    await undoMutation.mutateAsync(item.id);
    showToast(t('activity.undo.done'));
  }

  return (
    <View style={styles.changes}>
      {item.changes.map((change) => (
        <ChangedField key={change.field} {...describeChange(t, change, entryType)} />
      ))}
      {item.canUndo ? (
        <Button
          isCompact
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('activity.undo.action')}
          isLoading={undoMutation.isPending}
          onPress={() => runAction({ confirmation, action: undoChange })}
        />
      ) : (
        <AppText variant="supporting">{t('activity.changes.superseded')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ changes: { gap: spacing.gutter, padding: spacing.gutter } });
