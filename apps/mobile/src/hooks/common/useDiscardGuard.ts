import { getIntl } from '@/i18n/intl';
import { confirmAction } from '@/stores/common/overlayStore';

export function confirmDiscard(): Promise<boolean> {
  const { formatMessage } = getIntl();
  return confirmAction({
    title: formatMessage({
      id: 'common.discardChanges.title',
      defaultMessage: 'Discard your changes?',
    }),
    message: formatMessage({
      id: 'common.discardChanges.message',
      defaultMessage: 'What you typed has not been saved.',
    }),
    confirmLabel: formatMessage({ id: 'common.discard', defaultMessage: 'Discard' }),
    cancelLabel: formatMessage({
      id: 'common.discardChanges.keepEditing',
      defaultMessage: 'Keep editing',
    }),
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
