import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatPlanRole } from '../../utils/share-text';
import { isShareActive, isShareReachable } from '../../utils/shares';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

export function PlanGrantees({ shares }) {
  const { t } = useTranslation();
  const router = useRouter();
  const activeShares = shares.filter(isShareActive);
  return (
    <>
      <SectionHeading title={t('emergency.plan.people')} />
      <RowGroup>
        {activeShares.map((share) => (
          <ListRow
            key={share.id}
            leading={<Avatar name={share.label} />}
            title={share.label}
            subtitle={formatPlanRole(t, share)}
            onPress={() => router.navigate(`/share/emergency-form?id=${share.id}`)}
          >
            {!isShareReachable(share) && (
              <AppText variant="label" color="warning">
                {t('emergency.plan.notAccepted')}
              </AppText>
            )}
          </ListRow>
        ))}
        {activeShares.length === 0 && (
          <ListRow
            icon="person-add-outline"
            title={t('emergency.plan.peopleEmpty')}
            subtitle={t('emergency.plan.peopleEmptyHint')}
            onPress={() => router.navigate('/share/form')}
          />
        )}
      </RowGroup>
    </>
  );
}
