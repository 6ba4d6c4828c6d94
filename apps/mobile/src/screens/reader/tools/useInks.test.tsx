import { act, renderHook } from '@testing-library/react-native';

import { CurrentAccountContext } from '@/hooks/common/useAccount';
import { createToolSettingsStore, INK_OPTIONS } from '@/services/reader/toolSettings/toolSettings';

import { useInks } from './useInks';

const { blue, green, red } = INK_OPTIONS.pen.colors;

function renderInks() {
  const account = { toolSettings: createToolSettingsStore() };
  return renderHook(() => ({ correction: useInks(true), ordinary: useInks(false) }), {
    wrapper: (props) => <CurrentAccountContext value={account} {...props} />,
  });
}

it('corrects in red by default', () => {
  const { result } = renderInks();

  expect(result.current.correction.pen.color).toBe(red);
});

it('keeps the colour of corrections apart from the ordinary pen', () => {
  const { result } = renderInks();

  act(() => result.current.correction.updateInk('pen', { color: green }));

  expect(result.current).toMatchObject({
    correction: { pen: { color: green } },
    ordinary: { pen: { color: blue } },
  });
});
