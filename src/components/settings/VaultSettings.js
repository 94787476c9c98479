import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../../hooks/use-account';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useCurrentUser } from '../../hooks/use-session';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { Toggle } from '../common/Toggle';

export function VaultSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const showError = useErrorDialog();
  const updateUser = useUpdateUser();
  const { reviewReminderEnabled } = updateUser.isPending ? updateUser.variables : user;

  function setReminderEnabled(isEnabled) {
    updateUser.mutate(
      { reviewReminderEnabled: isEnabled },
      { onError: (error) => showError(error) },
    );
  }

  return (
    <>
      <SectionHeading title={t('settings.groups.vault')} />
      <RowGroup>
        <ListRow
          icon="print-outline"
          color="info"
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          onPress={() => router.navigate(`/vault/${user.vaultId}/export`)}
        />
        <ListRow
          icon="list-outline"
          color="violet"
          title={t('settings.activity.title')}
          subtitle={t('settings.activity.subtitle')}
          onPress={() => router.navigate(`/vault/${user.vaultId}/activity`)}
        />
        <Toggle
          label={t('settings.reviewReminder.title')}
          description={t('settings.reviewReminder.description')}
          value={reviewReminderEnabled}
          onChange={setReminderEnabled}
        />
      </RowGroup>
    </>
  );
}
