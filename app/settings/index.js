import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { AccountSettings } from '../../src/components/settings/AccountSettings';
import { SecuritySettings } from '../../src/components/settings/SecuritySettings';
import { ThemeSettings } from '../../src/components/settings/ThemeSettings';
import { VaultSettings } from '../../src/components/settings/VaultSettings';
import { useSignOut } from '../../src/hooks/use-sign-out';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const signOut = useSignOut();

  return (
    <ScrollScreen title={t('settings.title')}>
      <AccountSettings />
      <SecuritySettings />
      <VaultSettings />
      <ThemeSettings />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={signOut}
      />
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('settings.deleteAccount.title')}
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </ScrollScreen>
  );
}
