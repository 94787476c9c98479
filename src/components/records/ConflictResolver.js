import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFieldValue } from '../../utils/field-values';
import { Button } from '../common/Button';
import { CheckRow } from '../common/CheckRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { SectionHeading } from '../common/SectionHeading';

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
                description={
                  conflict[source]
                    ? formatFieldValue(t, field, conflict[source])
                    : t('records.conflict.empty')
                }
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
