import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../src/components/common/EmptyState';
import { FloatingButton } from '../../src/components/common/FloatingButton';
import { ListScreen } from '../../src/components/common/ListScreen';
import { SectionHeading } from '../../src/components/common/SectionHeading';
import { RequestAlerts } from '../../src/components/emergency/RequestAlerts';
import { PlanLinks } from '../../src/components/sharing/PlanLinks';
import { ShareCard } from '../../src/components/sharing/ShareCard';
import { useActiveRequests } from '../../src/hooks/use-access-requests';
import { useRefreshOnFocus } from '../../src/hooks/use-refresh';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useSharingData } from '../../src/hooks/use-sharing-data';
import { isShareActive } from '../../src/utils/shares';

export default function SharingScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { vault, shares, query } = useSharingData();
  const activeRequests = useActiveRequests(useCurrentUser().vaultId);
  const activeShares = shares.filter(isShareActive);
  const endedShares = shares.filter((share) => !isShareActive(share));
  const openInviteForm = () => router.navigate('/share/form');
  useRefreshOnFocus();

  return (
    <ListScreen
      isTab
      title={t('sharing.title')}
      query={query}
      items={activeShares}
      renderItem={({ item }) => <ShareCard share={item} />}
      listHeader={activeRequests.length > 0 && <RequestAlerts />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('sharing.empty.title')}
          message={t('sharing.empty.message')}
          actionLabel={t('sharing.empty.action')}
          onAction={openInviteForm}
        />
      }
      listFooter={
        query.data && (
          <>
            <PlanLinks vault={vault} shares={shares} />
            {endedShares.length > 0 && <SectionHeading title={t('sharing.ended')} />}
            {endedShares.map((share) => (
              <ShareCard key={share.id} share={share} />
            ))}
          </>
        )
      }
      floatingButton={
        activeShares.length > 0 && (
          <FloatingButton
            icon="person-add-outline"
            label={t('sharing.invite')}
            onPress={openInviteForm}
          />
        )
      }
    />
  );
}
