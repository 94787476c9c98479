import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../../../src/components/common/FallbackScreen';
import { ListScreen } from '../../../../src/components/common/ListScreen';
import { AddRecordButton } from '../../../../src/components/records/AddRecordButton';
import { MessagesLink } from '../../../../src/components/records/MessagesLink';
import { ReadOnlyBadge } from '../../../../src/components/records/ReadOnlyBadge';
import { SearchButton } from '../../../../src/components/records/SearchButton';
import { SectionEmptyState } from '../../../../src/components/records/SectionEmptyState';
import { SectionListItem } from '../../../../src/components/records/SectionListItem';
import { Suggestions } from '../../../../src/components/records/Suggestions';
import { useVaultContent } from '../../../../src/hooks/use-vault-content';
import { useVault } from '../../../../src/hooks/use-vaults';
import { ENTRY_SECTIONS } from '../../../../src/utils/entry-types';
import { getSectionItems } from '../../../../src/utils/section-items';

export default function SectionListScreen() {
  const { t } = useTranslation();
  const { vaultId, section } = useLocalSearchParams();
  const vault = useVault(vaultId);
  const content = useVaultContent(vaultId);
  const { entries, contacts } = content;
  const items = useMemo(
    () => getSectionItems(section, { entries, contacts }),
    [section, entries, contacts],
  );

  if (!ENTRY_SECTIONS.includes(section) || !vault?.sections.includes(section)) {
    return <FallbackScreen query={content} />;
  }
  const canAdd = vault.canEdit && !content.isPending && !content.error;
  const footer = canAdd && (
    <>
      {section === 'if_something_happens' && vault.level === 'owner' && <MessagesLink />}
      <Suggestions
        vaultId={vaultId}
        section={section}
        content={content}
        isSectionEmpty={items.length === 0}
      />
    </>
  );
  return (
    <ListScreen
      title={t(`sections.${section}.title`)}
      headerAction={items.length > 0 && <SearchButton vaultId={vaultId} />}
      query={content}
      items={items}
      renderItem={({ item }) => <SectionListItem vault={vault} section={section} item={item} />}
      emptyState={<SectionEmptyState vault={vault} section={section} />}
      listHeader={!vault.canEdit && <ReadOnlyBadge />}
      listFooter={footer}
      floatingButton={canAdd && <AddRecordButton vaultId={vaultId} section={section} />}
    />
  );
}
