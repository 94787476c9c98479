import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../src/components/common/Button';
import { FallbackScreen } from '../../../../src/components/common/FallbackScreen';
import { ListScreen } from '../../../../src/components/common/ListScreen';
import { Notice } from '../../../../src/components/common/Notice';
import { SectionHeading } from '../../../../src/components/common/SectionHeading';
import { AddRow } from '../../../../src/components/records/AddRow';
import { AudienceNotice } from '../../../../src/components/records/AudienceNotice';
import { ProfileFacts } from '../../../../src/components/records/ProfileFacts';
import { ReadOnlyBadge } from '../../../../src/components/records/ReadOnlyBadge';
import { ReviewNotice } from '../../../../src/components/records/ReviewNotice';
import { SectionEmptyState } from '../../../../src/components/records/SectionEmptyState';
import { SectionListItem } from '../../../../src/components/records/SectionListItem';
import { useVaultContent } from '../../../../src/hooks/use-vault-content';
import { useVault } from '../../../../src/hooks/use-vaults';
import { getFilledProfileFields } from '../../../../src/utils/profile';
import { getContactFormRoute, getProfileFormRoute } from '../../../../src/utils/record-routes';
import { getSectionItems } from '../../../../src/utils/section-items';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { vaultId } = useLocalSearchParams();
  const vault = useVault(vaultId);
  const content = useVaultContent(vaultId);
  const { profile } = content;

  if (!vault || !profile) return <FallbackScreen query={content} />;
  const { canEdit } = vault;
  const title = t('sections.profile.title');
  const hasFacts = getFilledProfileFields(profile).length > 0;
  const contactItems = getSectionItems('profile', content).filter(({ contact }) => contact);
  const header = (
    <>
      {!canEdit && <ReadOnlyBadge />}
      {profile.isDamaged && (
        <Notice color="warning" message={t('records.damaged.profileMessage')} />
      )}
      <ProfileFacts profile={profile} group="identity" canEdit={canEdit} />
      <ProfileFacts profile={profile} group="medical" canEdit={canEdit} />
      {hasFacts && <ReviewNotice recordType="profile" record={profile} name={title} />}
      {(canEdit || contactItems.length > 0) && (
        <SectionHeading title={t('records.profile.contacts.heading')} />
      )}
    </>
  );
  const footer = canEdit && (
    <>
      <AddRow
        title={t('records.profile.contacts.add')}
        subtitle={t('records.profile.contacts.addHint')}
        route={getContactFormRoute(vaultId, 'profile')}
      />
      <AudienceNotice vaultId={vaultId} section="profile" />
    </>
  );
  const openForm = () => router.navigate(getProfileFormRoute(vaultId));

  return (
    <ListScreen
      title={title}
      query={content}
      items={contactItems}
      renderItem={({ item }) => <SectionListItem vault={vault} section="profile" item={item} />}
      emptyState={!canEdit && !hasFacts && <SectionEmptyState vault={vault} section="profile" />}
      listHeader={header}
      listFooter={footer}
      footer={
        canEdit && (
          <Button icon="pencil" label={t('records.profile.editTitle')} onPress={openForm} />
        )
      }
    />
  );
}
