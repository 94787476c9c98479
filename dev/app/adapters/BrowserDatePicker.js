import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../src/components/common/Dialog';

export function BrowserDatePicker({ value, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value ?? '');
  return (
    <Dialog
      title={t('common.form.chooseDate')}
      confirmLabel={t('common.done')}
      isConfirmDisabled={date === ''}
      onConfirm={() => onConfirm(date)}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label="Date picker"
        value={date}
        max={maximumDate ? dayjs(maximumDate).format('YYYY-MM-DD') : undefined}
        onChange={(event) => setDate(event.target.value)}
        style={{ minHeight: 48, fontSize: 17, textAlign: 'center' }}
      />
    </Dialog>
  );
}
