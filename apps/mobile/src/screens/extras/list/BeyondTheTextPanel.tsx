import { FlatList, View } from 'react-native';

import { MiniPlayerSlot } from '@/components/common/MiniPlayerSlot';
import { BEYOND_THE_TEXT } from '@/screens/extras/extraFormats';
import { createStyles, spacing } from '@/theme';

import { ExtrasList, type ExtrasListProps } from './ExtrasList';

const PANEL_WIDTH = 380;

export function BeyondTheTextPanel(props: ExtrasListProps) {
  const styles = useStyles();
  return (
    <View role="complementary" aria-label={BEYOND_THE_TEXT} style={styles.panel}>
      <ExtrasList {...props} List={FlatList} />
      <MiniPlayerSlot />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: PANEL_WIDTH,
    paddingVertical: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
