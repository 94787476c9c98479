import { useTranslation } from 'react-i18next';
import { Notice } from '../../src/components/common/Notice';
import { QueryState } from '../../src/components/common/QueryState';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { EmergencyNotices } from '../../src/components/emergency/EmergencyNotices';
import { CompletionCard } from '../../src/components/home/CompletionCard';
import { DraftReminders } from '../../src/components/home/DraftReminders';
import { NextSteps } from '../../src/components/home/NextSteps';
import { SharedVaultShortcuts } from '../../src/components/home/SharedVaultShortcuts';
import { SearchButton } from '../../src/components/records/SearchButton';
import { SectionGrid } from '../../src/components/records/SectionGrid';
import { useRefreshOnFocus } from '../../src/hooks/use-refresh';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useShares } from '../../src/hooks/use-shares';
import { useVaultContent } from '../../src/hooks/use-vault-content';
import { countSectionItems, getCompletion } from '../../src/utils/completion';
import { SECTIONS } from '../../src/utils/sections';
import { isShareActive } from '../../src/utils/shares';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { vaultId } = useCurrentUser();
  const content = useVaultContent(vaultId);
  const { data: shares } = useShares();
  useRefreshOnFocus();
  const completion = getCompletion(countSectionItems(content));
  const isEmpty = completion.startedCount === 0;

  return (
    <ScrollScreen
      isTab
      isRefreshable
      title={t('common.tabs.home')}
      headerAction={!isEmpty && <SearchButton vaultId={vaultId} variant="card" color="text" />}
    >
      <EmergencyNotices />
      {isEmpty && !content.isPending && <SharedVaultShortcuts isProminent />}
      <QueryState query={content}>
        <DraftReminders vaultId={vaultId} content={content} />
        <CompletionCard vaultId={vaultId} completion={completion} />
        <SectionGrid vaultId={vaultId} sections={SECTIONS} />
        {!isEmpty && <SharedVaultShortcuts />}
        {!isEmpty && shares && <NextSteps vaultId={vaultId} content={content} shares={shares} />}
        {shares && !shares.some(isShareActive) && (
          <Notice icon="lock-closed-outline" message={t('home.privateNotice')} />
        )}
      </QueryState>
    </ScrollScreen>
  );
}
