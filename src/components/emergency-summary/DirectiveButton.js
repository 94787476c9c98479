import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getDocumentsRoute } from '../../utils/documents';
import { isDirective } from '../../utils/emergency-summary';
import { getSectionRoute } from '../../utils/sections';
import { Button } from '../common/Button';

/** Opens the paper that a hospital asks for, without scrolling. Several open the document list. */
export function DirectiveButton({ vaultId, keyDocuments }) {
  const { t } = useTranslation();
  const router = useRouter();
  const directives = keyDocuments.filter(isDirective);
  if (directives.length === 0) return null;

  const route =
    directives.length === 1
      ? getDocumentsRoute(vaultId, 'viewer', { id: directives[0].id })
      : getSectionRoute(vaultId, 'documents');
  return (
    <Button
      icon="medkit-outline"
      label={t('emergencySummary.documents.openDirective', { count: directives.length })}
      onPress={() => router.navigate(route)}
    />
  );
}
