import { confirmAction } from '@/stores/common/overlayStore';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Returns a close handler that asks first while a form has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean, onClose: () => void): () => void {
  return () => {
    if (!hasUnsavedInput) return onClose();
    void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
  };
}
