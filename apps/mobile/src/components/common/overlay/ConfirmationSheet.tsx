import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { resolveConfirmation, useOverlayStore } from '@/stores/common/overlayStore';

export function ConfirmationSheet() {
  const { formatMessage } = useIntl();
  const confirmation = useOverlayStore((state) => state.confirmation);
  if (!confirmation) return null;
  const cancelConfirmation = () => resolveConfirmation(false);
  return (
    <Sheet testID="confirmation" title={confirmation.title} onClose={cancelConfirmation}>
      <Text color="mutedText">{confirmation.message}</Text>
      <ButtonRow>
        <Button
          label={
            confirmation.cancelLabel ??
            formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })
          }
          variant="neutral"
          onPress={cancelConfirmation}
        />
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'destructive' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
      </ButtonRow>
    </Sheet>
  );
}
