import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function SignUpLink({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('auth.signUp.title')} onPress={onPress} style={styles.link}>
      <AppText align="center">
        {t('auth.signIn.newHere')}{' '}
        <AppText variant="bodyStrong" color="accent">
          {t('auth.signUp.title')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.target, justifyContent: 'center' },
});
