import { showToast } from '@/stores/common/overlayStore';
import { getUserMessage } from '@/utils/common/userError';

import { useGuardedMutation, type GuardOptions } from './useGuardedMutation';

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error) });
}

/** A mutation for a control without a form around it: a failure is shown as a toast. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
  options?: GuardOptions,
) {
  return useGuardedMutation({ ...options, mutationFn: action, onError: showErrorToast });
}
