import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

export function OutlinedCard({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
