import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVerifyAccountChange } from '../../hooks/use-credentials';
import { useGoBack } from '../../hooks/use-go-back';
import { useToast } from '../../hooks/use-toast';
import { normalizeCode } from '../../utils/credentials';
import { EmailCodeForm } from '../auth/EmailCodeForm';
import { FormScreen } from '../common/FormScreen';

/** Shows `children` until the mutation `request` has mailed a code to `email`, then asks for it. */
export function CredentialChangeForm({
  title,
  request,
  email,
  successMessage,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const verification = useVerifyAccountChange();

  if (!request.data) {
    return (
      <FormScreen
        title={title}
        submitLabel={t('auth.code.request')}
        isSubmitting={request.isPending}
        error={request.error}
        onSubmit={onSubmit}
      >
        {children}
      </FormScreen>
    );
  }

  const { challengeId } = request.data;

  function finishChange() {
    showToast(successMessage);
    goBack();
  }

  return (
    <EmailCodeForm
      title={title}
      challenge={{ challengeId, email }}
      control={control}
      isSubmitting={verification.isPending}
      error={verification.error}
      onBack={request.reset}
      onSubmit={handleSubmit(({ code }) =>
        verification.mutate(
          { challengeId, code: normalizeCode(code) },
          { onSuccess: finishChange },
        ),
      )}
    />
  );
}
