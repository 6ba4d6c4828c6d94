import { LIMITS } from '@deskleaf/api-client';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { Cover } from '@/components/library/Cover';
import { describeItem } from '@/components/library/describeItem';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { DAY_MS, RETENTION_MS } from '@/database/library/purgeRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { ROW_COVER_WIDTH } from '@/screens/library/shelf/ItemRow';
import { spacing } from '@/theme';

const WARNING_DAY_COUNT = 3;

interface DeletedItemRowProps {
  item: LibraryItem;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedItemRow({ item, onRestore, onPurge }: DeletedItemRowProps) {
  const { formatMessage } = useIntl();
  const [now] = useState(Date.now);
  const remainingMs = (item.deletedAt ?? now) + RETENTION_MS - now;
  const dayCount = clamp(Math.ceil(remainingMs / DAY_MS), 1, LIMITS.deletedItemRetentionDays);
  const leading =
    item.type === 'media' ? (
      <IconTile
        tone={item.kind === 'audio' ? 'listen' : 'watch'}
        size={ROW_COVER_WIDTH}
        icon={item.kind === 'audio' ? 'musical-notes' : 'videocam'}
      />
    ) : (
      <Cover item={item} width={ROW_COVER_WIDTH} />
    );
  return (
    <ListRow
      title={item.title}
      subtitle={describeItem(item)}
      leading={leading}
      style={styles.row}
      footer={
        <Text variant="captionStrong" color={dayCount <= WARNING_DAY_COUNT ? 'error' : 'mutedText'}>
          {formatMessage(
            {
              id: 'library.deleted.daysLeft',
              defaultMessage: '{count, plural, one {# day left} other {# days left}}',
            },
            { count: dayCount },
          )}
        </Text>
      }
      trailingAction={
        <>
          <Button
            label={formatMessage({ id: 'library.item.restore', defaultMessage: 'Restore' })}
            aria-label={formatMessage(
              { id: 'library.item.restoreNamed', defaultMessage: 'Restore {title}' },
              { title: item.title },
            )}
            variant="link"
            style={styles.restoreButton}
            onPress={onRestore}
          />
          <IconButton
            icon="trash-outline"
            label={formatMessage(
              { id: 'library.deleted.purgeNamed', defaultMessage: 'Delete {title} for good' },
              { title: item.title },
            )}
            color="mutedText"
            onPress={onPurge}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  restoreButton: { paddingHorizontal: spacing.sm },
});
