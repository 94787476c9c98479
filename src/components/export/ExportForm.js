import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../hooks/use-runtime';
import { useVaultExport } from '../../hooks/use-vault-export';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CheckRow } from '../common/CheckRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { SectionHeading } from '../common/SectionHeading';
import { Toggle } from '../common/Toggle';
import { ExportProgress } from './ExportProgress';

const GRANTEE_FORMATS = ['pdf', 'zip'];
const OWNER_FORMATS = [...GRANTEE_FORMATS, 'access_summary'];

export function ExportForm({ vault }) {
  const { t } = useTranslation();
  const { KeepAwake } = useAdapters();
  const { saveExport, isSaving, progress, cancel } = useVaultExport(vault);
  const [format, setFormat] = useState('pdf');
  const [revealAccountNumbers, setRevealAccountNumbers] = useState(false);
  const isOwner = vault.level === 'owner';
  const hasBinder = format !== 'access_summary';

  const footer = isSaving ? (
    <ExportProgress progress={progress} onCancel={cancel} />
  ) : (
    <Button
      icon="download-outline"
      label={t(`export.formats.${format}.action`)}
      onPress={() => saveExport({ format, revealAccountNumbers })}
    />
  );

  return (
    <ScrollScreen title={t('export.title')} offlineMessage={t('export.offline')} footer={footer}>
      {isSaving && <KeepAwake />}
      <AppText color="supporting" style={styles.inset}>
        {t(`export.introduction.${isOwner ? 'owner' : 'grantee'}`, { name: vault.ownerLabel })}
      </AppText>
      <SectionHeading title={t('export.formatHeading')} />
      <RowGroup role="radiogroup">
        {(isOwner ? OWNER_FORMATS : GRANTEE_FORMATS).map((option) => (
          <CheckRow
            key={option}
            role="radio"
            label={t(`export.formats.${option}.label`)}
            description={t(`export.formats.${option}.description`)}
            isChecked={option === format}
            isDisabled={isSaving}
            onChange={() => setFormat(option)}
          />
        ))}
      </RowGroup>
      {hasBinder && (
        <RowGroup>
          <Toggle
            label={t('export.revealAccountNumbers')}
            description={t('export.revealAccountNumbersDescription')}
            value={revealAccountNumbers}
            isDisabled={isSaving}
            onChange={setRevealAccountNumbers}
          />
        </RowGroup>
      )}
      <Notice
        icon={hasBinder ? 'lock-open-outline' : 'checkmark-circle-outline'}
        message={t(`export.privacy.${format}`)}
      />
      <AppText variant="supporting" style={styles.inset}>
        {t('export.folderHint')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.tiny } });
