import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './useNow';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00:20Z') }));
afterEach(() => jest.useRealTimers());

test('updates at the start of each minute', () => {
    const { result } = renderHook(() => useNow());

    act(() => jest.advanceTimersByTime(41_000));
    expect(result.current.getUTCMinutes()).toBe(1);

    act(() => jest.advanceTimersByTime(60_000));
    expect(result.current.getUTCMinutes()).toBe(2);
});

test('updates as soon as the deadline has passed', () => {
    const deadline = '2027-01-08T10:00:25Z';
    const { result } = renderHook(() => useNow(deadline));

    act(() => jest.advanceTimersByTime(5001));

    expect(result.current.getTime()).toBeGreaterThan(Date.parse(deadline));
});
