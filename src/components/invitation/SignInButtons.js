import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

/** Replaces the invitation screen, because the root layout opens it again after sign-in. */
export function SignInButtons({ email }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <Button
        label={t('invitation.signedOut.signUp')}
        onPress={() => router.replace({ pathname: '/sign-up', params: { email } })}
      />
      <Button
        variant="secondary"
        label={t('invitation.signIn')}
        onPress={() => router.replace({ pathname: '/sign-in', params: { email } })}
      />
    </>
  );
}
