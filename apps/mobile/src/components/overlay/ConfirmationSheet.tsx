import { StyleSheet, View } from 'react-native';

import { resolveConfirmation, useOverlayStore } from '../../stores/overlayStore';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function ConfirmationSheet() {
  const confirmation = useOverlayStore((state) => state.confirmation);
  if (!confirmation) return null;
  const cancel = () => resolveConfirmation(false);
  return (
    <Sheet title={confirmation.title} onClose={cancel}>
      <Text color="mutedText">{confirmation.message}</Text>
      <View style={styles.actions}>
        <Button
          label={confirmation.cancelLabel ?? 'Cancel'}
          variant="neutral"
          style={styles.action}
          onPress={cancel}
        />
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'destructive' : 'primary'}
          style={styles.action}
          onPress={() => resolveConfirmation(true)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.gap },
  action: { flex: 1 },
});
