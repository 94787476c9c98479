import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/use-countdown';
import { formatList } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** The progress and remaining time of a waiting request, for use inside a SummaryCard. */
export function Countdown({ request }) {
  const { t } = useTranslation();
  const { remainingTime, progress } = useCountdown(request);
  const duration = formatList(
    t,
    remainingTime.map(({ unit, count }) => t(`emergency.${unit}`, { count })),
  );
  return (
    <>
      <ProgressBar isOnSummary progress={progress} label={t('emergency.request.progress')} />
      <AppText variant="bodyStrong" color="onSummary">
        {duration ? t('emergency.request.remaining', { duration }) : t('emergency.request.overdue')}
      </AppText>
    </>
  );
}
