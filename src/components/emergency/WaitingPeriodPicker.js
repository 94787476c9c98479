import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useToast } from '../../hooks/use-toast';
import { useSaveWaitingPeriod } from '../../hooks/use-vaults';
import { spacing } from '../../theme';
import { WAITING_PERIOD_DAYS } from '../../utils/emergency-plan';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeading } from '../common/SectionHeading';

export function WaitingPeriodPicker({ vault }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useConfirmedAction();
  const saveWaitingPeriod = useSaveWaitingPeriod(vault.id);
  const selectedDays = saveWaitingPeriod.isPending
    ? saveWaitingPeriod.variables
    : vault.waitingPeriodDays;

  async function saveDays(count) {
    await saveWaitingPeriod.mutateAsync(count);
    showToast(t('emergency.plan.waitingPeriodSaved', { duration: t('emergency.days', { count }) }));
  }

  return (
    <>
      <SectionHeading title={t('emergency.plan.waitingPeriod')} />
      <Card style={styles.card}>
        <ChipGroup role="radiogroup" aria-label={t('emergency.plan.waitingPeriod')}>
          {WAITING_PERIOD_DAYS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={t('emergency.days', { count })}
              isSelected={count === selectedDays}
              isDisabled={saveWaitingPeriod.isPending && count !== selectedDays}
              onPress={() => runAction({ action: () => saveDays(count) })}
            />
          ))}
        </ChipGroup>
        <AppText variant="supporting">{t('emergency.plan.waitingPeriodHint')}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
