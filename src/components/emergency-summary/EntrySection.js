import { useRouter } from 'expo-router';
import { getEntryIcon } from '../../utils/entry-types';
import { getRecordRoute } from '../../utils/record-routes';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { ListRow } from '../common/ListRow';
import { SummarySection } from './SummarySection';

/** Entries with their notes, which hold the instructions. */
export function EntrySection({ title, entries }) {
  const router = useRouter();
  return (
    <SummarySection title={title}>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          icon={getEntryIcon(entry)}
          color={SECTION_APPEARANCE[entry.section].color}
          title={entry.title}
          onPress={() => router.navigate(getRecordRoute(entry.vaultId, 'entry', entry.id))}
          subtitle={entry.notes.trim()}
        />
      ))}
    </SummarySection>
  );
}
