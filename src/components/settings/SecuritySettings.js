import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsLockAvailable } from '../../hooks/use-app-lock';
import { usePreference, useSetPreference } from '../../hooks/use-preferences';
import { useAdapters } from '../../hooks/use-runtime';
import { useCurrentUser } from '../../hooks/use-session';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { Toggle } from '../common/Toggle';

export function SecuritySettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const { biometrics } = useAdapters();
  const isLockAvailable = useIsLockAvailable();
  const isLockEnabled = usePreference('isAppLockEnabled');
  const setPreference = useSetPreference();

  async function setLockEnabled(isEnabled) {
    if (isEnabled || (await biometrics.authenticate(t('settings.appLock.disablePrompt')))) {
      setPreference('isAppLockEnabled', isEnabled);
    }
  }

  return (
    <>
      <SectionHeading title={t('settings.groups.security')} />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          color="success"
          title={t('settings.twoStep.title')}
          subtitle={t(user.twoStepEnabled ? 'settings.on' : 'settings.off')}
          onPress={() => router.navigate('/settings/two-step')}
        />
        <ListRow
          icon="phone-portrait-outline"
          color="success"
          title={t('settings.devices.title')}
          subtitle={t('settings.devices.subtitle')}
          onPress={() => router.navigate('/settings/devices')}
        />
        <ListRow
          icon="lock-closed-outline"
          color="success"
          title={t('settings.privacy.title')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        {isLockAvailable ? (
          <Toggle
            label={t('settings.appLock.title')}
            description={t('settings.appLock.description')}
            value={isLockEnabled}
            onChange={setLockEnabled}
          />
        ) : (
          <ListRow
            icon="finger-print-outline"
            color="neutral"
            title={t('settings.appLock.title')}
            subtitle={t('settings.appLock.unavailable')}
          />
        )}
      </RowGroup>
    </>
  );
}
