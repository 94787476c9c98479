import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { usePresentationRetry } from '../../src/hooks/use-presentation-retry';

jest.useFakeTimers();

function renderPresentation() {
  const { result } = renderHook(() => usePresentationRetry());
  act(() => result.current.onLayout());
  return result;
}

test('mounts a Modal again, on iOS only, when it has not been shown', () => {
  const presentation = renderPresentation();

  act(() => jest.runOnlyPendingTimers());

  expect(presentation.current.key).toBe(Platform.OS === 'ios' ? 1 : 0);
});

test('keeps a Modal that has been shown, also after a later layout', () => {
  const presentation = renderPresentation();
  act(() => presentation.current.onShow());
  act(() => presentation.current.onLayout());

  act(() => jest.runOnlyPendingTimers());

  expect(presentation.current.key).toBe(0);
});
