import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { SummaryCard } from '../common/SummaryCard';

export function ChecklistProgress({ tickedCount, taskCount }) {
  const { t } = useTranslation();
  const progressText = t('emergencySummary.checklist.progress', { tickedCount, taskCount });

  return (
    <SummaryCard
      title={t('emergencySummary.checklist.introductionTitle')}
      message={t('emergencySummary.checklist.introduction')}
    >
      <ProgressBar isOnSummary progress={tickedCount / taskCount} label={progressText} />
      <AppText variant="supporting" color="onSummarySupporting">
        {progressText}
      </AppText>
    </SummaryCard>
  );
}
