import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../src/components/common/EmptyState';
import { ListScreen } from '../../../src/components/common/ListScreen';
import { SectionHeading } from '../../../src/components/common/SectionHeading';
import { SearchHeader } from '../../../src/components/records/SearchHeader';
import { SearchResultRow } from '../../../src/components/records/SearchResultRow';
import { useAnnouncement } from '../../../src/hooks/use-announcement';
import { useVaultSearch } from '../../../src/hooks/use-vault-search';
import { formatNumber } from '../../../src/utils/format';

const LIST_PROPS = { automaticallyAdjustKeyboardInsets: true };

export default function SearchScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const [text, setText] = useState('');
  const search = useVaultSearch(vaultId, useDeferredValue(text));
  const { terms, results } = search;
  const stateName = terms.length > 0 ? 'empty' : 'prompt';
  const countText = t('records.search.resultCount', {
    count: results.length,
    formattedCount: formatNumber(results.length),
  });
  useAnnouncement(terms.length > 0 ? countText : null);

  return (
    <ListScreen
      isRefreshable={false}
      header={<SearchHeader text={text} onChangeText={setText} />}
      query={search}
      items={results}
      listHeader={results.length > 0 && <SectionHeading title={countText} />}
      renderItem={({ item }) => <SearchResultRow vaultId={vaultId} item={item} terms={terms} />}
      emptyState={
        // The keyboard is open from the start, so this stays at the top instead of centering.
        <View>
          <EmptyState
            icon="search"
            title={t(`records.search.${stateName}Title`)}
            message={t(`records.search.${stateName}Message`, { text: text.trim() })}
          />
        </View>
      }
      listProps={LIST_PROPS}
    />
  );
}
