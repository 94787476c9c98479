import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';
import { ScreenHeader } from '../common/ScreenHeader';

export function SearchHeader({ text, onChangeText }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('records.search.title')} />
      <View style={styles.field}>
        <Input
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint="search"
          label={t('records.search.label')}
          placeholder={t('records.search.placeholder')}
          value={text}
          onChangeText={onChangeText}
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                color="supporting"
                label={t('records.search.clear')}
                onPress={() => onChangeText('')}
              />
            )
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
});
