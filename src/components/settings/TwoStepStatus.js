import { useTranslation } from 'react-i18next';
import { useDisableTwoStep } from '../../hooks/use-credentials';
import { useConfirm } from '../../hooks/use-dialog';
import { useCurrentUser } from '../../hooks/use-session';
import { EmptyState } from '../common/EmptyState';
import { FormScreen } from '../common/FormScreen';

/** `setup` is the mutation that starts turning two-step verification on. */
export function TwoStepStatus({ setup }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { twoStepEnabled } = useCurrentUser();
  const deactivation = useDisableTwoStep();
  const mutation = twoStepEnabled ? deactivation : setup;

  async function confirmDeactivation() {
    const isConfirmed = await confirm({
      icon: 'shield-outline',
      isDestructive: true,
      title: t('settings.twoStep.turnOffTitle'),
      message: t('settings.twoStep.turnOffMessage'),
      confirmLabel: t('settings.twoStep.turnOff'),
    });
    if (isConfirmed) deactivation.mutate();
  }

  return (
    <FormScreen
      isModal={false}
      title={t('settings.twoStep.title')}
      submitLabel={t(twoStepEnabled ? 'settings.twoStep.turnOff' : 'settings.twoStep.start')}
      submitVariant={twoStepEnabled ? 'secondary' : 'primary'}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={twoStepEnabled ? confirmDeactivation : setup.mutate}
    >
      <EmptyState
        icon={twoStepEnabled ? 'shield-checkmark' : 'shield-outline'}
        color={twoStepEnabled ? 'success' : 'accent'}
        title={t(twoStepEnabled ? 'settings.twoStep.onTitle' : 'settings.twoStep.offTitle')}
        message={t(twoStepEnabled ? 'settings.twoStep.onMessage' : 'settings.twoStep.offMessage')}
      />
    </FormScreen>
  );
}
