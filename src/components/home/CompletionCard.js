import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getProfileFormRoute } from '../../utils/record-routes';
import { SECTIONS } from '../../utils/sections';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { SummaryCard } from '../common/SummaryCard';

export function CompletionCard({ vaultId, completion: { startedCount, percent } }) {
  const { t } = useTranslation();
  const router = useRouter();
  const sectionCount = SECTIONS.length;
  const isEmpty = startedCount === 0;
  const percentText = t('home.percentComplete', { percent });
  return (
    <SummaryCard
      overline={!isEmpty && t('home.overline')}
      title={isEmpty ? t('home.emptyTitle') : percentText}
      titleVariant={isEmpty ? 'title' : 'tabTitle'}
    >
      <ProgressBar
        isOnSummary
        label={t('home.completionLabel')}
        progress={startedCount / sectionCount}
        segmentCount={sectionCount}
      />
      <AppText variant="supporting" color="onSummarySupporting">
        {isEmpty ? percentText : t('home.startedSections', { startedCount, sectionCount })}
      </AppText>
      {isEmpty && (
        <Button
          variant="onSummary"
          label={t('home.startProfile')}
          onPress={() => router.navigate(getProfileFormRoute(vaultId))}
        />
      )}
    </SummaryCard>
  );
}
