import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecordDrafts } from '../../hooks/use-record-drafts';
import { getDraftRoute } from '../../utils/record-drafts';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Leads back to what was being typed when the system terminated the app. */
export function DraftReminders({ vaultId, content }) {
  const { t } = useTranslation();
  const router = useRouter();
  const drafts = useRecordDrafts(vaultId);
  return (
    <RowGroup>
      {drafts.map((draft) => {
        const { title, name, section = 'profile' } = draft.values;
        const route = getDraftRoute(vaultId, draft, content);
        return (
          route && (
            <ListRow
              key={draft.key}
              icon="create-outline"
              color="info"
              title={t('home.draft.title')}
              subtitle={t('home.draft.subtitle', {
                name: title || name || t(`sections.${section}.title`),
              })}
              onPress={() => router.navigate(route)}
            />
          )
        );
      })}
    </RowGroup>
  );
}
