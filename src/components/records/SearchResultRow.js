import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format';
import { getRecordRoute } from '../../utils/record-routes';
import { getExcerpt } from '../../utils/search';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function SearchResultRow({ vaultId, item, terms }) {
  const { t } = useTranslation();
  const router = useRouter();
  const excerpt = getExcerpt(item, terms);
  return (
    <RowGroup>
      <ListRow
        icon={item.icon}
        color={item.color}
        title={item.title}
        subtitle={joinDetails([item.section && t(`sections.${item.section}.title`), item.typeName])}
        onPress={() => router.navigate(getRecordRoute(vaultId, item.recordType, item.id))}
      >
        {excerpt !== '' && (
          <AppText variant="supporting" color="text">
            {excerpt}
          </AppText>
        )}
      </ListRow>
    </RowGroup>
  );
}
