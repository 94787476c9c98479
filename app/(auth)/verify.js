import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailCodeForm } from '../../src/components/auth/EmailCodeForm';
import { TwoStepCodeField } from '../../src/components/auth/TwoStepCodeField';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Notice } from '../../src/components/common/Notice';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { useVerifyCode } from '../../src/hooks/use-auth';
import { useGoBack } from '../../src/hooks/use-go-back';
import { useSession } from '../../src/hooks/use-session';
import { normalizeCode } from '../../src/utils/credentials';

export default function VerifyScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { code: linkCode = '', reason } = useLocalSearchParams();
  const challenge = useSession((session) => session.pendingChallenge);
  const challengeId = challenge?.challengeId;
  const { control, handleSubmit } = useForm({ values: { code: linkCode, twoStepCode: '' } });
  const { mutate: verifyCode, isPending, error, needsTwoStepCode } = useVerifyCode();

  const submit = handleSubmit(({ code, twoStepCode }) =>
    verifyCode({ challengeId, code: normalizeCode(code), twoStepCode }),
  );

  useEffect(() => {
    if (linkCode && challengeId) verifyCode({ challengeId, code: linkCode });
  }, [challengeId, linkCode, verifyCode]);

  if (!challenge) {
    return (
      <ScrollScreen hasOfflineBanner={false}>
        <EmptyState
          icon="phone-portrait-outline"
          title={t('auth.otherDevice.title')}
          message={t('auth.otherDevice.message')}
          actionLabel={t('auth.otherDevice.action')}
          onAction={goBack}
        />
      </ScrollScreen>
    );
  }

  return (
    <EmailCodeForm
      hasOfflineBanner={false}
      challenge={challenge}
      control={control}
      isSubmitting={isPending}
      error={error}
      onSubmit={submit}
    >
      {reason === 'email_unverified' && (
        <Notice isAlert color="warning" message={t('errors.email_unverified')} />
      )}
      {needsTwoStepCode && (
        <TwoStepCodeField autoFocus control={control} onSubmitEditing={submit} />
      )}
    </EmailCodeForm>
  );
}
