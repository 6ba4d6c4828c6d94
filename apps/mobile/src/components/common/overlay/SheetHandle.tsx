import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
