import { useTranslation } from 'react-i18next';
import { getAccessPreview } from '../../utils/access-preview';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

const STAGES = [
  { stage: 'today', icon: 'sunny-outline', color: 'warning' },
  { stage: 'emergency', icon: 'medkit-outline', color: 'danger' },
  { stage: 'death', icon: 'leaf-outline', color: 'teal' },
];

export function AccessPreview({ share, shares, messages }) {
  const { t } = useTranslation();
  const preview = getAccessPreview(t, { share, shares, messages });
  return (
    <>
      <SectionHeading title={t('emergency.preview.heading', { name: share.label })} />
      <RowGroup>
        {STAGES.map(({ stage, icon, color }) => (
          <ListRow
            key={stage}
            icon={icon}
            color={color}
            title={t(`emergency.preview.stage.${stage}`)}
            subtitle={preview[stage].join(' ')}
          />
        ))}
      </RowGroup>
    </>
  );
}
