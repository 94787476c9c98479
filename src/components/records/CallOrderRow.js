import { useTranslation } from 'react-i18next';
import { getContactRoleText } from '../../utils/contacts';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Arrows instead of dragging, which needs a steady hand and cannot be done by screen reader. */
export function CallOrderRow({ contact, index, isLast, onMove }) {
  const { t } = useTranslation();
  const name = contact.isDamaged ? t('records.damaged.title') : contact.name;
  return (
    <RowGroup>
      <ListRow
        position={index + 1}
        title={name}
        subtitle={!contact.isDamaged && getContactRoleText(t, contact)}
        trailing={
          <>
            <IconButton
              variant="tinted"
              icon="arrow-up"
              label={t('records.callOrder.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => onMove(-1)}
            />
            <IconButton
              variant="tinted"
              icon="arrow-down"
              label={t('records.callOrder.moveDown', { name })}
              isDisabled={isLast}
              onPress={() => onMove(1)}
            />
          </>
        }
      />
    </RowGroup>
  );
}
