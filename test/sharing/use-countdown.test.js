import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from '../../src/hooks/use-countdown';

const MINUTE_MS = 60_000;
const REQUEST = { createdAt: '2027-01-09T12:05:00Z', opensAt: '2027-01-10T12:05:00Z' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

function renderCountdown() {
  const queryClient = new QueryClient();
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  const { result } = renderHook(() => useCountdown(REQUEST), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  return { result, invalidateQueries };
}

function advanceMinutes(minuteCount) {
  act(() => jest.advanceTimersByTime(minuteCount * MINUTE_MS));
}

test('counts down while the screen is open', () => {
  const { result } = renderCountdown();

  advanceMinutes(2);

  expect(result.current.remainingTime).toEqual([{ unit: 'minutes', count: 3 }]);
});

test('refetches the lists only once the deadline has passed', () => {
  const { invalidateQueries } = renderCountdown();

  advanceMinutes(4);
  expect(invalidateQueries).not.toHaveBeenCalled();

  advanceMinutes(1);
  expect(invalidateQueries).toHaveBeenCalled();
});
