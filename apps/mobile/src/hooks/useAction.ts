import { useMutation } from '@tanstack/react-query';

import { showToast } from '../stores/overlayStore';
import { getUserMessage } from '../utils/userError';

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error) });
}

/** A mutation for a control without a form around it: a failure is shown as a toast. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
) {
  return useMutation({ mutationFn: action, onError: showErrorToast });
}
