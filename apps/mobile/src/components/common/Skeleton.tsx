import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing } from '@/theme';

/** A grey block in the shape of content that is still loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage({ id: 'common.loading', defaultMessage: 'Loading' })}
      style={styles.rows}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: radii.lg, backgroundColor: colors.surface },
  rows: { gap: spacing.gap },
  row: { height: 68 },
}));
