import { act, renderHook } from '@testing-library/react-native';

import { INK_OPTIONS, useReaderToolStore } from '@/stores/reader/readerToolStore';

import { useInks } from './useInks';

const { blue, green, red } = INK_OPTIONS.pen.colors;

beforeEach(() => useReaderToolStore.setState(useReaderToolStore.getInitialState()));

it('corrects in red by default', () => {
  const { result } = renderHook(() => useInks(true));

  expect(result.current.pen.color).toBe(red);
});

it('keeps the colour of corrections apart from the ordinary pen', () => {
  const { result } = renderHook(() => ({ correction: useInks(true), ordinary: useInks(false) }));

  act(() => result.current.correction.updateInk('pen', { color: green }));

  expect(result.current).toMatchObject({
    correction: { pen: { color: green } },
    ordinary: { pen: { color: blue } },
  });
});
