import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, radii, spacing } from '../../theme';
import { ShelfIllustration } from '../library/ShelfIllustration';

interface GettingStartedProps {
  onRedeemCode: () => void;
  onCreateNotebook: () => void;
}

export function GettingStarted({ onRedeemCode, onCreateNotebook }: GettingStartedProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const align = isCompact ? 'center' : 'left';
  return (
    <View style={[styles.card, !isCompact && styles.wideCard]}>
      <ShelfIllustration tab="books" />
      <View style={isCompact ? styles.content : styles.wideContent}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align={align}>
          Set up your desk
        </Text>
        <Text color="mutedText" align={align}>
          Add a textbook with its code, or start a notebook to write in.
        </Text>
        <View style={[styles.actions, !isCompact && styles.wideActions]}>
          <Button label="Redeem code" icon="ticket-outline" onPress={onRedeemCode} />
          <Button
            label="New notebook"
            icon="create-outline"
            variant="tinted"
            style={styles.secondaryButton}
            onPress={onCreateNotebook}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
  wideCard: { flexDirection: 'row', gap: spacing.xl, padding: spacing.xl },
  content: { alignSelf: 'stretch', gap: spacing.xs },
  wideContent: { flex: 1, gap: spacing.xs },
  actions: { marginTop: spacing.gap, gap: spacing.sm },
  wideActions: { flexDirection: 'row', flexWrap: 'wrap' },
  secondaryButton: { backgroundColor: colors.background },
}));
