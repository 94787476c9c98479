import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../src/components/common/AppText';
import { Button } from '../../../src/components/common/Button';
import { ListScreen } from '../../../src/components/common/ListScreen';
import { CallOrderRow } from '../../../src/components/records/CallOrderRow';
import { ReadOnlyScreen } from '../../../src/components/records/ReadOnlyScreen';
import { useContacts, useSaveCallOrder } from '../../../src/hooks/use-contacts';
import { useErrorDialog } from '../../../src/hooks/use-dialog';
import { useDiscardGuard } from '../../../src/hooks/use-discard-guard';
import { useToast } from '../../../src/hooks/use-toast';
import { useVault } from '../../../src/hooks/use-vaults';
import { applyCallOrder, getCallList, moveItem } from '../../../src/utils/contacts';

export default function CallOrderScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const vault = useVault(vaultId);
  const contacts = useContacts(vaultId);
  const saveOrder = useSaveCallOrder(vaultId);
  const showToast = useToast();
  const showError = useErrorDialog();
  const [movedIds, setMovedIds] = useState(null);
  const leaveScreen = useDiscardGuard(movedIds !== null);

  if (!vault?.canEdit || !contacts.data) return <ReadOnlyScreen query={contacts} />;
  const callList = getCallList(movedIds ? applyCallOrder(contacts.data, movedIds) : contacts.data);
  const contactIds = callList.map(({ id }) => id);

  function moveContact(index, offset) {
    setMovedIds(moveItem(contactIds, index, offset));
    AccessibilityInfo.announceForAccessibility(
      t('records.callOrder.moved', { name: callList[index].name, position: index + offset + 1 }),
    );
  }

  function finishEditing() {
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <ListScreen
      isModal
      isRefreshable={false}
      title={t('records.callOrder.title')}
      listHeader={<AppText color="supporting">{t('records.callOrder.instructions')}</AppText>}
      items={callList}
      renderItem={({ item, index }) => (
        <CallOrderRow
          contact={item}
          index={index}
          isLast={index === callList.length - 1}
          onMove={(offset) => moveContact(index, offset)}
        />
      )}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveOrder.isPending}
          onPress={() => saveOrder.mutateAsync(contactIds).then(finishEditing, showError)}
        />
      }
    />
  );
}
