import { defineMessage, type MessageDescriptor } from '@formatjs/intl';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { SectionName } from './threadListItems';

const SECTIONS: Record<SectionName, { title: MessageDescriptor; emptyHint?: MessageDescriptor }> = {
  groups: {
    title: defineMessage({ id: 'messages.sections.groups', defaultMessage: 'Groups' }),
    emptyHint: defineMessage({
      id: 'messages.sections.groupsHint',
      defaultMessage: 'Give some students their own messages and homework.',
    }),
  },
  students: {
    title: defineMessage({ id: 'classes.roster.title', defaultMessage: 'Students' }),
    emptyHint: defineMessage({
      id: 'messages.sections.studentsHint',
      defaultMessage: 'Nobody has joined yet. Students type or scan the code.',
    }),
  },
  teacher: { title: defineMessage({ id: 'classes.info.teacher', defaultMessage: 'Your teacher' }) },
  past: {
    title: defineMessage({ id: 'messages.sections.past', defaultMessage: 'Past conversations' }),
  },
};

interface ThreadSectionHeaderProps {
  section: SectionName;
  isEmpty: boolean;
  action: ReactNode;
}

export function ThreadSectionHeader({ section, isEmpty, action }: ThreadSectionHeaderProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { title, emptyHint } = SECTIONS[section];
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" color="mutedText" style={styles.title}>
          {formatMessage(title)}
        </Text>
        {action}
      </View>
      {isEmpty && emptyHint && (
        <Text variant="detail" color="mutedText" style={styles.hint}>
          {formatMessage(emptyHint)}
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
