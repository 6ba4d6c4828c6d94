import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { Text } from './Text';

interface SettingsGroupProps {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ caption, footnote, children }: SettingsGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {caption && (
        <Text role="heading" variant="label" color="mutedText" style={styles.note}>
          {caption}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <Text variant="caption" color="mutedText" style={styles.note}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: spacing.sm },
  note: { marginHorizontal: spacing.xs },
  card: { borderRadius: radii.lg, backgroundColor: colors.surface },
  divider: { height: 1, marginStart: 50, backgroundColor: colors.border },
}));
