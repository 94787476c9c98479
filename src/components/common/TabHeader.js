import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/use-session';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

/** The title of a tab, an optional `action`, and the avatar that opens Settings. */
export function TabHeader({ title, action }) {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="tabTitle" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </AppText>
      {action}
      <Touchable aria-label={t('common.settings')} onPress={() => router.navigate('/settings')}>
        <Avatar name={user?.displayLabel} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
  title: { flex: 1 },
});
