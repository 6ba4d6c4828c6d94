import { FlatList, View } from 'react-native';

import { MiniPlayerSlot } from '@/components/common/MiniPlayerSlot';
import { useIntl } from '@/hooks/common/useIntl';
import { BEYOND_THE_TEXT } from '@/screens/extras/extraFormats';
import { createStyles, spacing } from '@/theme';

import { ExtrasList, type ExtrasListProps } from './ExtrasList';

const PANEL_WIDTH = 380;

export function BeyondTheTextPanel(props: ExtrasListProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <View role="complementary" aria-label={formatMessage(BEYOND_THE_TEXT)} style={styles.panel}>
      <ExtrasList {...props} List={FlatList} />
      <MiniPlayerSlot />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: PANEL_WIDTH,
    paddingVertical: spacing.sm,
    borderStartWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
