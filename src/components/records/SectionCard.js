import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/format';
import { getSectionRoute, SECTION_APPEARANCE } from '../../utils/sections';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

export function SectionCard({ vaultId, section, itemCount, isOwner, style }) {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t(`sections.${section}.title`);
  const emptyText = t(isOwner ? 'records.notStarted' : 'records.nothingYet');
  const countText =
    itemCount > 0
      ? t('records.itemCount', { count: itemCount, formattedCount: formatNumber(itemCount) })
      : emptyText;
  return (
    <Card
      isPadded={false}
      aria-label={`${title}, ${countText}`}
      onPress={() => router.navigate(getSectionRoute(vaultId, section))}
      style={[styles.card, style]}
    >
      <IconTile {...SECTION_APPEARANCE[section]} size={40} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="supporting">{countText}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.gap,
    paddingRight: spacing.tiny,
    paddingVertical: spacing.gap,
    borderRadius: radius.sectionCard,
  },
  text: { flex: 1, gap: 2 },
});
