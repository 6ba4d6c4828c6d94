// eslint-disable-next-line no-restricted-imports
import { useMutation, type MutateOptions, type UseMutationOptions } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef } from 'react';

/** Android's double-tap timeout is 300 ms, and children tap more slowly. */
export const DOUBLE_TAP_MS = 500;

export interface GuardOptions {
  /**
   * A repeat is also dropped for this long after the first call. Set it for a control that stays
   * on the screen and whose action ends before the second tap of a double tap.
   */
  cooldownMs?: number;
}

interface Call<Input, Result> {
  input: Input;
  result: Promise<Result>;
  startedAtMs: number;
  isPending: boolean;
}

/**
 * `useMutation`, except that repeating the latest call while it is pending joins it. Disabling a
 * control with `isPending` takes a render, and a second tap can arrive before that.
 */
export function useGuardedMutation<Result = unknown, Input = void>({
  cooldownMs = 0,
  ...options
}: UseMutationOptions<Result, Error, Input> & GuardOptions) {
  const mutation = useMutation(options);
  const startMutation = mutation.mutateAsync;
  const latestCallRef = useRef<Call<Input, Result>>(null);

  const mutateAsync = useCallback(
    (input: Input, callbacks?: MutateOptions<Result, Error, Input>): Promise<Result> => {
      const latestCall = latestCallRef.current;
      const startedAtMs = performance.now();
      if (latestCall && isEqual(latestCall.input, input)) {
        const isInCooldown = startedAtMs - latestCall.startedAtMs < cooldownMs;
        if (latestCall.isPending || isInCooldown) return latestCall.result;
      }
      const call: Call<Input, Result> = {
        input,
        result: startMutation(input, callbacks).finally(() => (call.isPending = false)),
        startedAtMs,
        isPending: true,
      };
      latestCallRef.current = call;
      return call.result;
    },
    [startMutation, cooldownMs],
  );
  const mutate = useCallback(
    // As with `useMutation`, a failure is reported through `error` and `onError`.
    (...parameters: Parameters<typeof mutateAsync>): void =>
      void mutateAsync(...parameters).catch(() => undefined),
    [mutateAsync],
  );
  return { ...mutation, mutate, mutateAsync };
}
