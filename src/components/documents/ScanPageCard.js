import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/use-dialog';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

/** One page of `scan`, from `useScanPages`. */
export function ScanPageCard({ scan, page, index }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getText = (key) =>
    t(`documents.scan.${key}`, { pageNumber: index + 1, pageCount: scan.pages.length });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      isDestructive: true,
      title: getText('removeTitle'),
      confirmLabel: getText('remove'),
      cancelLabel: t('common.deleteDialog.keep'),
    });
    if (isConfirmed) scan.removePage(index);
  }

  const buttonProps = {
    isCompact: true,
    variant: 'secondary',
    isDisabled: scan.isBusy,
    style: styles.button,
  };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {getText('page')}
        </AppText>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            label={getText('moveUpNamed')}
            isDisabled={scan.isBusy}
            onPress={() => scan.movePageUp(index)}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="danger"
          label={getText('removeNamed')}
          isDisabled={scan.isBusy}
          onPress={confirmRemoval}
        />
      </View>
      <Image
        source={{ uri: page.uri }}
        cachePolicy="none"
        contentFit="contain"
        style={[styles.image, { aspectRatio: Math.max(1, page.width / page.height) }]}
      />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon="refresh"
          label={getText('rotate')}
          aria-label={getText('rotateNamed')}
          onPress={() => scan.rotatePage(index)}
        />
        <Button
          {...buttonProps}
          icon="camera-outline"
          label={getText('retake')}
          aria-label={getText('retakeNamed')}
          onPress={() => scan.capturePage(index)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny, gap: spacing.tiny },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gap },
  title: { flex: 1 },
  image: { width: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap, marginTop: spacing.small },
  button: { flexGrow: 1 },
});
