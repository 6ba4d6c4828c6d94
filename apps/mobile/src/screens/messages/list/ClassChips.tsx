import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { sumUnreadCounts } from '@/hooks/messages/useClassroom';
import { appendUnreadCount } from '@/utils/messages/threadText';

import type { ClassEntry } from './classEntries';

const PREVIOUS_CHIP_PEEK_WIDTH = 96;

interface ClassChipsProps {
  entries: ClassEntry[];
  selectedId: string | undefined;
  horizontalPadding: number;
  onSelect: (classId: string) => void;
}

export function ClassChips({ entries, selectedId, horizontalPadding, onSelect }: ClassChipsProps) {
  const { formatMessage } = useIntl();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPastListOpen, setIsPastListOpen] = useState(false);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = offsetsById[selectedId ?? ''] ?? 0;
  const chipEntries = entries.filter(({ id, isPast }) => !isPast || id === selectedId);
  const pastEntries = entries.filter(({ isPast }) => isPast);
  const pastUnreadCount = sumUnreadCounts(pastEntries);

  useEffect(() => {
    const x = Math.max(0, selectedOffset - PREVIOUS_CHIP_PEEK_WIDTH);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }, [selectedOffset]);

  function createMenuItem({ id, name, classRoom, unreadCount }: ClassEntry): MenuItem {
    const status = classRoom
      ? formatMessage(
          { id: 'messages.pastClasses.archived', defaultMessage: 'Archived · {schoolYear}' },
          { schoolYear: classRoom.schoolYear },
        )
      : formatMessage({ id: 'messages.pastClasses.left', defaultMessage: 'No longer a member' });
    return {
      label: name,
      icon: classRoom ? 'archive-outline' : 'exit-outline',
      description: appendUnreadCount(status, unreadCount),
      isSelected: id === selectedId,
      onPress: () => onSelect(id),
    };
  }

  return (
    <>
      <ChipRow ref={scrollViewRef} horizontalPadding={horizontalPadding}>
        {chipEntries.map(({ id, name, unreadCount, isPast }) => (
          <Chip
            key={id}
            label={name}
            aria-label={appendUnreadCount(name, unreadCount)}
            icon={isPast ? 'archive-outline' : undefined}
            badgeCount={unreadCount}
            isSelected={id === selectedId}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsById((offsets) => ({ ...offsets, [id]: layout.x }))
            }
            onPress={() => onSelect(id)}
          />
        ))}
        {pastEntries.length > 0 && (
          <Chip
            label={formatMessage({
              id: 'messages.pastClasses.title',
              defaultMessage: 'Past classes',
            })}
            aria-label={appendUnreadCount(
              formatMessage({ id: 'messages.pastClasses.title', defaultMessage: 'Past classes' }),
              pastUnreadCount,
            )}
            icon="time-outline"
            badgeCount={pastUnreadCount}
            onPress={() => setIsPastListOpen(true)}
          />
        )}
      </ChipRow>
      {isPastListOpen && (
        <MenuSheet
          title={formatMessage({
            id: 'messages.pastClasses.title',
            defaultMessage: 'Past classes',
          })}
          subtitle={formatMessage({
            id: 'messages.pastClasses.hint',
            defaultMessage: 'You can still read their messages.',
          })}
          items={pastEntries.map(createMenuItem)}
          onClose={() => setIsPastListOpen(false)}
        />
      )}
    </>
  );
}
