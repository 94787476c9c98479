import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/use-session';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

export function AccountSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  return (
    <>
      <SectionHeading title={t('settings.groups.account')} />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('settings.name.title')}
          subtitle={user.displayLabel}
          onPress={() => router.navigate('/settings/name')}
        />
        <ListRow
          icon="mail-outline"
          title={t('settings.email.title')}
          subtitle={user.email}
          onPress={() => router.navigate('/settings/email')}
        />
        <ListRow
          icon="key-outline"
          title={t(user.hasPassword ? 'settings.password.change' : 'settings.password.set')}
          onPress={() => router.navigate('/settings/password')}
        />
      </RowGroup>
    </>
  );
}
