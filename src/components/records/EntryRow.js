import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { maskAccountRef } from '../../utils/account-numbers';
import { getEntryIcon } from '../../utils/entry-types';
import { joinDetails, preventLineBreaks } from '../../utils/format';
import { getRecordRoute } from '../../utils/record-routes';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { ListRow } from '../common/ListRow';
import { DamagedRow } from './DamagedRow';

/** A row of a RowGroup. */
export function EntryRow({ entry }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openEntry = () => router.navigate(getRecordRoute(entry.vaultId, 'entry', entry.id));

  if (entry.isDamaged) return <DamagedRow onPress={openEntry} />;
  // A pet's institution is its vet, which would read as a description of the pet.
  const institution = entry.type !== 'pet' && entry.institution;
  const subtitle = joinDetails([
    institution || t(`records.entryTypes.${entry.type}.name`),
    entry.accountRef && preventLineBreaks(maskAccountRef(entry.accountRef)),
  ]);
  return (
    <ListRow
      icon={getEntryIcon(entry)}
      color={SECTION_APPEARANCE[entry.section].color}
      title={entry.title}
      subtitle={subtitle}
      onPress={openEntry}
    />
  );
}
