import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAccessRequest } from '../../hooks/use-access-requests';
import { useConfirm } from '../../hooks/use-dialog';
import { useToast } from '../../hooks/use-toast';
import { getErrorMessage } from '../../utils/error-message';
import { Button } from '../common/Button';
import { CheckRow } from '../common/CheckRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';

export function RequestForm({ vault, reasons }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const createRequest = useCreateAccessRequest(vault.id);
  const [selectedReason, setSelectedReason] = useState(null);
  const owner = vault.ownerLabel;
  const isReasonSelected = reasons.includes(selectedReason);
  const { error } = createRequest;

  async function submitRequest() {
    const isConfirmed = await confirm({
      icon: 'hourglass-outline',
      title: t(`emergency.confirmRequest.title.${selectedReason}`, { owner }),
      message: t('emergency.confirmRequest.message', {
        owner,
        duration: t('emergency.days', { count: vault.waitingPeriodDays }),
      }),
      confirmLabel: t('emergency.confirmRequest.confirm'),
      cancelLabel: t('emergency.confirmRequest.cancel'),
    });
    if (!isConfirmed) return;
    createRequest.mutate(selectedReason, {
      onSuccess: () => showToast(t('emergency.grantee.sent', { owner })),
    });
  }

  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('emergency.grantee.reasonHeading')}>
        {reasons.map((reason) => (
          <CheckRow
            key={reason}
            role="radio"
            label={t(`emergency.grantee.reason.${reason}`, { owner })}
            description={t(`emergency.grantee.reasonHint.${reason}`, { owner })}
            isChecked={reason === selectedReason}
            onChange={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
      {error && (
        <Notice
          color="danger"
          message={
            error.status === 503
              ? t('emergency.grantee.mailFailed', { owner })
              : getErrorMessage(t, error)
          }
        />
      )}
      {(isReasonSelected || reasons.length > 1) && (
        <Button
          label={t('emergency.grantee.submit')}
          isDisabled={!isReasonSelected}
          isLoading={createRequest.isPending}
          onPress={submitRequest}
        />
      )}
    </>
  );
}
