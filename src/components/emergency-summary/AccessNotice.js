import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getUnsharedSourceSections } from '../../utils/emergency-summary';
import { formatList } from '../../utils/format';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Tells a reader why parts may be missing, so that a missing allergy is not read as none. */
export function AccessNotice({ vault }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (vault.level === 'owner') {
    return <Notice icon="eye-outline" message={t('emergencySummary.ownerNote')} />;
  }

  const unsharedSections = getUnsharedSourceSections(vault);
  if (unsharedSections.length === 0) return null;
  const parts = unsharedSections.map((section) => t(`emergencySummary.parts.${section}`));
  return (
    <Notice
      icon="lock-closed-outline"
      message={t('emergencySummary.notShared', { parts: formatList(t, parts) })}
    >
      {vault.canRequestAccess && (
        <Button
          isCompact
          variant="secondary"
          label={t('emergencySummary.askForAccess')}
          onPress={() => router.navigate(`/vault/${vault.id}/access-request`)}
        />
      )}
    </Notice>
  );
}
