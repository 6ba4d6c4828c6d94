import { act, renderHook } from '@testing-library/react-native';

import { QueryProvider } from '@/providers/QueryProvider';

import { useGuardedMutation } from './useGuardedMutation';

function renderMutation(options = {}) {
  const mutationFn = jest.fn(async (input) => input);
  const { result } = renderHook(() => useGuardedMutation({ mutationFn, ...options }), {
    wrapper: QueryProvider,
  });
  const callTogether = (...inputs) =>
    act(() => Promise.allSettled(inputs.map((input) => result.current.mutateAsync(input))));
  const listInputs = () => mutationFn.mock.calls.map(([input]) => input);
  return { mutationFn, callTogether, listInputs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('drops a repeat of the pending call', async () => {
  const { callTogether, listInputs } = renderMutation();

  await callTogether({ name: 'Maths' }, { name: 'Maths' });

  expect(listInputs()).toEqual([{ name: 'Maths' }]);
});

it('runs a call that reverts a pending change', async () => {
  const { callTogether, listInputs } = renderMutation();

  await callTogether(true, false, true);

  expect(listInputs()).toEqual([true, false, true]);
});

it('runs a retry after a failure', async () => {
  const { mutationFn, callTogether, listInputs } = renderMutation();
  mutationFn.mockRejectedValueOnce(new Error('Network request failed'));
  await callTogether('code');

  await callTogether('code');

  expect(listInputs()).toEqual(['code', 'code']);
});

it.each([
  { delayMs: 499, expectedCallCount: 1 },
  { delayMs: 500, expectedCallCount: 2 },
])(
  'runs $expectedCallCount of two calls $delayMs ms apart with a cooldown of 500 ms',
  async ({ delayMs, expectedCallCount }) => {
    const { mutationFn, callTogether } = renderMutation({ cooldownMs: 500 });
    await callTogether('page');
    act(() => jest.advanceTimersByTime(delayMs));

    await callTogether('page');

    expect(mutationFn).toHaveBeenCalledTimes(expectedCallCount);
  },
);
