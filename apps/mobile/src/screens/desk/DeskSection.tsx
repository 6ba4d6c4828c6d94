import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

interface DeskSectionProps {
  title: string;
  emptyTitle: string;
  emptyHint: string;
  /** The failure of the read behind `children`. */
  error: unknown;
  children: ReactNode;
  onSeeAll: () => void;
}

export function DeskSection({
  title,
  emptyTitle,
  emptyHint,
  error,
  children,
  onSeeAll,
}: DeskSectionProps) {
  const { formatMessage } = useIntl();
  return (
    <View>
      <SectionHeader
        title={title}
        action={
          <Button
            label={formatMessage({ id: 'desk.section.seeAll', defaultMessage: 'See all' })}
            aria-label={formatMessage(
              { id: 'desk.section.seeAllLabel', defaultMessage: 'See all: {title}' },
              { title },
            )}
            variant="link"
            onPress={onSeeAll}
          />
        }
      />
      <View style={styles.rows}>
        {Children.count(children) > 0 ? (
          children
        ) : (
          <ClassroomSyncGate isInline error={error}>
            <ListRow
              title={emptyTitle}
              subtitle={emptyHint}
              leading={<IconTile icon="checkmark-done" tone="success" />}
            />
          </ClassroomSyncGate>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
