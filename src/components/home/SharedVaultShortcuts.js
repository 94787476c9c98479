import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useInvitations } from '../../hooks/use-invitations';
import { useVaults } from '../../hooks/use-vaults';
import { formatSummaryTopics } from '../../utils/share-text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SummaryCard } from '../common/SummaryCard';

/**
 * One tap to the emergency summary of each shared vault, and to each unanswered invitation.
 * `isProminent` is for the top of Home, where it also introduces the user's own vault below it.
 */
export function SharedVaultShortcuts({ isProminent = false }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: vaults = [] } = useVaults();
  const { data: invitations = [] } = useInvitations();
  const pendingInvitations = invitations.filter(({ status }) => status === 'pending');
  const links = vaults
    .filter(({ status, level }) => status === 'active' && level !== 'owner')
    .map((vault) => ({
      id: vault.id,
      ownerLabel: vault.ownerLabel,
      title: t('home.shared.title', { name: vault.ownerLabel }),
      topics: vault.sections.length > 0 && formatSummaryTopics(t, vault),
      open: () =>
        router.navigate(
          `/vault/${vault.id}${vault.sections.length > 0 ? '/emergency-summary' : ''}`,
        ),
    }));

  if (links.length + pendingInvitations.length === 0) return null;
  const cardLinks = links.filter(({ topics }) => isProminent && topics);
  const rowLinks = links.filter((link) => !cardLinks.includes(link));
  return (
    <>
      <SectionHeading title={t('home.shared.heading')} />
      {cardLinks.map(({ id, title, topics, open }) => (
        <SummaryCard
          key={id}
          overline={title}
          title={t('home.shared.startHere')}
          message={topics}
          onPress={open}
        />
      ))}
      <RowGroup>
        {pendingInvitations.map(({ shareId, ownerLabel }) => (
          <ListRow
            key={shareId}
            icon="mail-unread-outline"
            title={t('home.shared.invitationTitle', { name: ownerLabel })}
            subtitle={t('home.shared.invitationSubtitle')}
            onPress={() => router.navigate(`/invitation?shareId=${shareId}`)}
          />
        ))}
        {rowLinks.map(({ id, ownerLabel, title, topics, open }) => (
          <ListRow
            key={id}
            leading={<Avatar name={ownerLabel} size={44} />}
            title={title}
            subtitle={topics || t('home.shared.open')}
            onPress={open}
          />
        ))}
      </RowGroup>
      {isProminent && <SectionHeading title={t('home.ownVault')} />}
    </>
  );
}
