import { confirmAction, type Confirmation } from '@/stores/common/overlayStore';

import { useAction } from './useAction';

/** An action that runs only after the user confirms it. A failure is shown as a toast. */
export function useConfirmedAction() {
  const { mutate, isPending } = useAction((action: () => Promise<unknown>) => action());
  return {
    isPending,
    run(confirmation: Confirmation, action: () => Promise<unknown>): void {
      void confirmAction(confirmation).then((isConfirmed) => isConfirmed && mutate(action));
    },
  };
}
