import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { describeTask, getTaskRoute } from '../../utils/checklist';
import { getPhoneUrl } from '../../utils/links';
import { Card } from '../common/Card';
import { CheckRow } from '../common/CheckRow';
import { IconButton } from '../common/IconButton';
import { SectionHeading } from '../common/SectionHeading';
import { CallButton } from '../records/CallButton';

/** One task, under its group's heading when it is the first of that group. */
export function TaskCard({ vaultId, task, isTicked, onChange }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { title, details, advice } = describeTask(t, task);
  const route = getTaskRoute(vaultId, task);
  // Start here is usually the previous screen, to which dismissTo returns.
  const openDetails = () =>
    task.kind === 'call_list' ? router.dismissTo(route) : router.navigate(route);
  const action = getPhoneUrl(task.contact?.phone) ? (
    <CallButton name={task.contact.name} phone={task.contact.phone} />
  ) : (
    route && (
      <IconButton
        variant="tinted"
        icon="arrow-forward"
        label={t('emergencySummary.checklist.open', { task: title })}
        onPress={openDetails}
      />
    )
  );

  return (
    <View style={styles.task}>
      {task.startsGroup && (
        <SectionHeading title={t(`emergencySummary.checklist.groups.${task.startsGroup}`)} />
      )}
      <Card isPadded={false} style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.fill}>
          <CheckRow
            label={title}
            description={[details, advice].filter(Boolean).join('\n')}
            isChecked={isTicked}
            onChange={onChange}
          />
        </View>
        {action && <View style={isLargeText ? styles.stackedAction : styles.action}>{action}</View>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  task: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  action: { marginLeft: -spacing.small, marginRight: spacing.gap, marginVertical: spacing.small },
  stackedAction: { alignSelf: 'flex-end', marginRight: spacing.gap, marginBottom: spacing.gap },
});
