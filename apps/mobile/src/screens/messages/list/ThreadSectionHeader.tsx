import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { SectionName } from './threadListItems';

const SECTIONS: Record<SectionName, { title: string; emptyHint?: string }> = {
  groups: { title: 'Groups', emptyHint: 'Give some students their own messages and homework.' },
  students: {
    title: 'Students',
    emptyHint: 'Nobody has joined yet. Students type or scan the code.',
  },
  teacher: { title: 'Your teacher' },
  past: { title: 'Past conversations' },
};

interface ThreadSectionHeaderProps {
  section: SectionName;
  isEmpty: boolean;
  action: ReactNode;
}

export function ThreadSectionHeader({ section, isEmpty, action }: ThreadSectionHeaderProps) {
  const styles = useStyles();
  const { title, emptyHint } = SECTIONS[section];
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" color="mutedText" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {isEmpty && (
        <Text variant="detail" color="mutedText" style={styles.hint}>
          {emptyHint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: spacing.gap },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1 },
  hint: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
