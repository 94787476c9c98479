import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/use-copy-text';
import { useAdapters } from '../../hooks/use-runtime';
import { maskAccountRef } from '../../utils/account-numbers';
import { DetailField } from '../common/DetailField';
import { IconButton } from '../common/IconButton';

/** Masked until tapped, and again when the screen or the app is left. Copyable only while shown. */
export function MaskedField({ label, value }) {
  const { t } = useTranslation();
  const { appState } = useAdapters();
  const copyText = useCopyText();
  const [isVisible, setIsVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appState.subscribe((state) => {
        if (state !== 'active') {
          setIsVisible(false);
        }
      });
      return () => {
        unsubscribe();
        setIsVisible(false);
      };
    }, [appState]),
  );

  return (
    <DetailField
      label={label}
      value={isVisible ? value : maskAccountRef(value)}
      valueVariant="header"
      action={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: t(isVisible ? 'records.actions.hide' : 'records.actions.show', { label }),
        onPress: () => setIsVisible(!isVisible),
      }}
      trailing={
        isVisible && (
          <IconButton
            variant="tinted"
            icon="copy-outline"
            label={t('records.actions.copy', { label })}
            onPress={() => copyText(value)}
          />
        )
      }
    />
  );
}
