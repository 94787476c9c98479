import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { EmptyState } from '../common/EmptyState';

export function SectionEmptyState({ vault, section }) {
  const { t } = useTranslation();
  const isOwner = vault.level === 'owner';
  return (
    <EmptyState
      {...SECTION_APPEARANCE[section]}
      title={t(isOwner ? `records.list.${section}.emptyTitle` : 'records.list.readOnlyTitle')}
      message={t(
        isOwner ? `records.list.${section}.emptyMessage` : 'records.list.readOnlyMessage',
        {
          name: vault.ownerLabel,
        },
      )}
    />
  );
}
