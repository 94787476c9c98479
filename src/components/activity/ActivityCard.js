import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../hooks/use-documents';
import { spacing } from '../../theme';
import { formatActivity, formatActivityDay } from '../../utils/activity';
import { isAlwaysOffline } from '../../utils/documents';
import { formatTime, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ActivityChanges } from './ActivityChanges';

const ACCESS_REQUEST_APPEARANCE = { icon: 'hourglass-outline', color: 'teal' };
const ACTION_APPEARANCE = {
  created: { icon: 'add', color: 'success' },
  updated: { icon: 'pencil-outline', color: 'violet' },
  deleted: { icon: 'trash-outline', color: 'danger' },
  restored: { icon: 'arrow-undo-outline', color: 'violet' },
  downloaded: { icon: 'download-outline', color: 'info' },
  exported: { icon: 'archive-outline', color: 'info' },
  share_accepted: { icon: 'person-add-outline', color: 'accent' },
  share_declined: { icon: 'person-remove-outline', color: 'warning' },
  share_left: { icon: 'exit-outline', color: 'warning' },
};

/** One activity item, under its day's heading when it is the first of that day. */
export function ActivityCard({ vaultId, item }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const document = useDocuments(vaultId).data?.find(({ id }) => id === item.recordId);
  const isOfflineCopy = item.action === 'downloaded' && document && isAlwaysOffline(document);
  const hasChanges = item.changes.length > 0;
  const expandableProps = hasChanges && {
    'aria-expanded': isExpanded,
    hasChevron: false,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.item}>
      {item.isFirstOfDay && <SectionHeading title={formatActivityDay(t, item.createdAt)} />}
      <RowGroup>
        <ListRow
          {...(ACTION_APPEARANCE[item.action] ?? ACCESS_REQUEST_APPEARANCE)}
          title={formatActivity(t, item)}
          subtitle={joinDetails([
            formatTime(item.createdAt),
            isOfflineCopy && t('activity.offlineCopy'),
          ])}
          {...expandableProps}
        >
          {hasChanges && (
            <View style={styles.disclosure}>
              <AppText variant="label" color="accent" style={styles.disclosureText}>
                {t(isExpanded ? 'activity.changes.hide' : 'activity.changes.show')}
              </AppText>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" size={18} />
            </View>
          )}
        </ListRow>
        {isExpanded && hasChanges && <ActivityChanges vaultId={vaultId} item={item} />}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.gap },
  disclosure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginTop: spacing.tiny,
  },
  disclosureText: { flexShrink: 1 },
});
