import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing } from '@/theme';

interface MessageBubbleProps {
  variant: 'own' | 'received' | 'muted';
  heading?: ReactElement | false;
  text: string;
  /** The attachments. */
  children?: ReactNode;
}

export function MessageBubble({ variant, heading, text, children }: MessageBubbleProps) {
  const styles = useStyles();
  const textColor = ({ own: 'onPrimary', received: 'text', muted: 'mutedText' } as const)[variant];
  return (
    <View style={[styles.bubble, styles[variant]]}>
      {(heading || text !== '') && (
        <View style={styles.texts}>
          {heading}
          {text !== '' && (
            <Text selectable color={textColor}>
              {text}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { gap: 6, padding: 6, borderRadius: radii.xl },
  own: { backgroundColor: colors.primary },
  received: { backgroundColor: colors.surface },
  muted: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.mutedText },
  texts: { gap: 2, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
