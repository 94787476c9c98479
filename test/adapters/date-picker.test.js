import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/adapters/DatePicker';
import { RuntimeContext } from '../../src/hooks/use-runtime';
import '../../src/i18n';
import { createRuntime } from '../../src/store/create-runtime';
import { createFakeAdapters } from '../fakes';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function renderDatePicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const runtime = createRuntime({ adapters: createFakeAdapters() });
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  render(<DatePicker value={null} {...callbacks} {...props} />, { wrapper });
  return callbacks;
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

/** Android's dialog has buttons of its own; on iOS they are the app's. */
function confirmDate(date) {
  act(() => getPickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function cancelPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getPickerProps().onDismiss();
}

test('opens at noon of the stored day, in local time', () => {
  renderDatePicker({ value: '1953-04-09' });

  expect(getPickerProps().value).toEqual(new Date(1953, 3, 9, 12));
});

test('allows dates from 1900 to the end of maximumDate', () => {
  renderDatePicker({ maximumDate: '2026-05-01' });

  expect(getPickerProps()).toMatchObject({
    minimumDate: new Date(1900, 0, 1),
    maximumDate: new Date(2026, 4, 1, 23, 59, 59, 999),
  });
});

test('confirms the local calendar day', () => {
  const { onConfirm } = renderDatePicker();

  confirmDate(new Date(1953, 3, 9, 23, 30));

  expect(onConfirm.mock.calls).toEqual([['1953-04-09']]);
});

test('reports a cancelled dialog', () => {
  const { onCancel } = renderDatePicker();

  cancelPicker();

  expect(onCancel).toHaveBeenCalled();
});
