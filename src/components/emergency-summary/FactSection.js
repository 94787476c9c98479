import { useTranslation } from 'react-i18next';
import { formatFieldValue } from '../../utils/field-values';
import { DetailField } from '../common/DetailField';
import { SummarySection } from './SummarySection';

const ALLERGY_APPEARANCE = { valueVariant: 'bodyStrong', valueColor: 'danger' };

/** `facts` are the profile's `{ field, value }` pairs. */
export function FactSection({ title, facts }) {
  const { t } = useTranslation();
  return (
    <SummarySection title={title}>
      {facts.map(({ field, value }) => (
        <DetailField
          key={field}
          label={t(`records.fields.${field}`)}
          value={formatFieldValue(t, field, value)}
          {...(field === 'allergies' && ALLERGY_APPEARANCE)}
        />
      ))}
    </SummarySection>
  );
}
