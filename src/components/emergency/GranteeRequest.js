import { useTranslation } from 'react-i18next';
import { formatGranteeDelivery } from '../../utils/access-request-text';
import { isDeathRequestOpen } from '../../utils/access-requests';
import { Notice } from '../common/Notice';
import { RequestActionButton } from './RequestActionButton';
import { RequestSummary } from './RequestSummary';

export function GranteeRequest({ vault, request }) {
  const { t } = useTranslation();
  return (
    <>
      <RequestSummary request={request} vault={vault} />
      {request.reason === 'death' && (
        <Notice icon="mail-outline" message={formatGranteeDelivery(t, request)} />
      )}
      {vault.level === 'full' && isDeathRequestOpen([request]) && (
        <Notice
          icon="eye-outline"
          color="neutral"
          message={t('emergency.grantee.editingEnded', { owner: vault.ownerLabel })}
        />
      )}
      {request.canConfirm && (
        <RequestActionButton action="confirm" variant="primary" request={request} vault={vault} />
      )}
      {request.isRequester && request.status === 'waiting' && (
        <RequestActionButton action="cancel" request={request} vault={vault} />
      )}
    </>
  );
}
