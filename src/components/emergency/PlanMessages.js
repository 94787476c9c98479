import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { getDeathMessages } from '../../utils/emergency-plan';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

export function PlanMessages({ messages }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeading title={t('emergency.plan.messages')} />
      <RowGroup>
        <ListRow
          icon="mail-outline"
          title={t('emergency.plan.messageCount', { count: getDeathMessages(messages).length })}
          subtitle={t('emergency.plan.messagesHint')}
          onPress={() => router.dismissTo('/messages')}
        />
        <AppText variant="supporting" style={styles.rule}>
          {t('emergency.plan.messagesRule')}
        </AppText>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { padding: spacing.gutter },
});
