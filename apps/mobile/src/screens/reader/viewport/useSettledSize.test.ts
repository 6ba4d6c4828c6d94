import { act, renderHook } from '@testing-library/react-native';

import { useSettledSize } from './useSettledSize';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies only the first and the last width of a series', () => {
  const settledWidths = new Set();
  const { result } = renderHook(() => {
    const sizes = useSettledSize();
    if (sizes.settledSize) settledWidths.add(sizes.settledSize.width);
    return sizes;
  });

  for (const width of [500, 510, 520, 530]) {
    act(() => result.current.handleLayout({ nativeEvent: { layout: { width, height: 700 } } }));
    act(() => jest.advanceTimersByTime(16));
  }
  act(() => jest.advanceTimersByTime(200));

  expect([...settledWidths]).toEqual([500, 530]);
});
