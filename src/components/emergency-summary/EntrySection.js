import { useRouter } from 'expo-router';
import { getEntryIcon } from '../../utils/entry-types';
import { getRecordRoute } from '../../utils/record-routes';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SummarySection } from './SummarySection';

const NOTE_LINE_COUNT = 3;

/** Entries with the start of their notes, which hold the instructions. */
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
          onPress={() => router.push(getRecordRoute(entry.vaultId, 'entry', entry.id))}
        >
          {Boolean(entry.notes) && (
            <AppText variant="supporting" numberOfLines={NOTE_LINE_COUNT}>
              {entry.notes}
            </AppText>
          )}
        </ListRow>
      ))}
    </SummarySection>
  );
}
