import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Dialog } from '../components/common/Dialog';
import { useTheme } from '../hooks/use-theme';

// Without a minimum, Android's picker stops at 1970.
const MINIMUM_DATE = new Date(1900, 0, 1);

/** Noon keeps the calendar day where Hermes and the system disagree on a historical UTC offset. */
function toLocalNoon(date) {
  return dayjs(date ?? undefined)
    .startOf('day')
    .hour(12)
    .toDate();
}

function formatCalendarDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}

/**
 * The system's date wheels, which reach a year of birth faster than a calendar. Mount it while it
 * is open. `value`, `maximumDate` and the argument of `onConfirm` are YYYY-MM-DD strings.
 */
export function DatePicker({ value, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => toLocalNoon(value));
  const pickerProps = {
    mode: 'date',
    display: 'spinner',
    value: date,
    minimumDate: MINIMUM_DATE,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
  // Android reopens its dialog, and resets the wheels, whenever a callback's identity changes.
  const [androidCallbacks] = useState(() => ({
    onValueChange: (_event, pickedDate) => onConfirm(formatCalendarDate(pickedDate)),
    onDismiss: onCancel,
  }));

  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} {...androidCallbacks} />;
  }
  return (
    <Dialog
      title={t('common.form.chooseDate')}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(formatCalendarDate(date))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...pickerProps}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.wheels}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
