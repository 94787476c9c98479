import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLongDate } from '../../utils/format';
import { Button } from '../common/Button';
import { CheckRow } from '../common/CheckRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { SectionHeading } from '../common/SectionHeading';

function formatValue(t, field, value) {
  if (!value) return t('records.conflict.empty');
  const formatters = {
    type: () => t(`records.entryTypes.${value}.name`),
    kind: () => t(`records.contactKinds.${value}`),
    dateOfBirth: () => formatLongDate(value),
  };
  return formatters[field]?.() ?? value;
}

/** Lets the user choose, field by field, between the typed text and the newer saved record. */
export function ConflictResolver({ initialConflicts, getFieldLabel, onSubmit, onBack }) {
  const { t } = useTranslation();
  const [conflicts, setConflicts] = useState(initialConflicts);

  function selectSource(field, source) {
    setConflicts(
      conflicts.map((conflict) => (conflict.field === field ? { ...conflict, source } : conflict)),
    );
  }

  return (
    <ScrollScreen
      title={t('records.conflict.title')}
      onBack={onBack}
      footer={<Button label={t('records.conflict.save')} onPress={() => onSubmit(conflicts)} />}
    >
      <Notice
        isAlert
        icon="people-outline"
        color="warning"
        title={t('records.conflict.noticeTitle')}
        message={t('records.conflict.noticeMessage')}
      />
      {conflicts.map(({ field, ...conflict }) => (
        <Fragment key={field}>
          <SectionHeading title={getFieldLabel(field)} />
          <RowGroup role="radiogroup">
            {['typed', 'saved'].map((source) => (
              <CheckRow
                key={source}
                role="radio"
                label={t(`records.conflict.${source}`)}
                aria-label={`${getFieldLabel(field)}: ${t(`records.conflict.${source}`)}`}
                description={formatValue(t, field, conflict[source])}
                isChecked={conflict.source === source}
                onChange={() => selectSource(field, source)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
