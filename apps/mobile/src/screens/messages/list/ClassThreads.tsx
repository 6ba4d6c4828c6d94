import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import {
  ListHint,
  MIN_ROW_COUNT_FOR_SEARCH,
  SEARCHABLE_LIST_PROPS,
} from '@/components/common/searchableList';
import { SearchField } from '@/components/common/SearchField';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/navigation/routes';
import { JoinCodeCard } from '@/screens/classes/join/JoinCodeCard';
import { ShowJoinCodeButton } from '@/screens/classes/join/ShowJoinCodeButton';
import { KeptItemsRow } from '@/screens/messages/kept/KeptItemsRow';
import { spacing } from '@/theme';

import type { ClassEntry } from './classEntries';
import { createThreadListItems, type SectionName, type ThreadListItem } from './threadListItems';
import { ThreadRow } from './ThreadRow';
import { ThreadSectionHeader } from './ThreadSectionHeader';
import { useUnsentMessages } from './useUnsentMessages';

interface ClassThreadsProps {
  entry: ClassEntry;
  selectedThreadId: string | undefined;
  horizontalPadding: number;
  onSelectThread: (threadId: string) => void;
}

export function ClassThreads({
  entry,
  selectedThreadId,
  horizontalPadding,
  onSelectThread,
}: ClassThreadsProps) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const isClassManager = usePermission('class.manage');
  const { hasLargeText } = useLayout();
  const unsentByThreadId = useUnsentMessages();
  const [searchText, setSearchText] = useState('');
  const items = createThreadListItems(entry, isClassManager, searchText);
  const { classRoom, isPast } = entry;
  const canManage = isClassManager && !isPast;
  // A row's highlight extends past the margin, so that its content lines up with the title.
  const inset = { paddingHorizontal: horizontalPadding - spacing.gap };

  function renderSectionAction(section: SectionName, isEmpty: boolean) {
    const classId = entry.id;
    if (section === 'groups') {
      const openForm = () => navigation.navigate('GroupForm', { classId });
      return (
        <Button
          label={formatMessage({ id: 'classes.group.new', defaultMessage: 'New group' })}
          variant="link"
          onPress={openForm}
        />
      );
    }
    return isEmpty && <ShowJoinCodeButton classId={classId} variant="link" />;
  }

  function renderItem({ item }: { item: ThreadListItem }) {
    if (item.type === 'thread') {
      return (
        <ThreadRow
          thread={item.thread}
          unsent={unsentByThreadId?.[item.id]}
          isSelected={item.id === selectedThreadId}
          onSelect={onSelectThread}
        />
      );
    }
    const action = canManage && renderSectionAction(item.id, item.isEmpty);
    return <ThreadSectionHeader section={item.id} isEmpty={item.isEmpty} action={action} />;
  }

  return (
    <>
      <FlashList
        {...SEARCHABLE_LIST_PROPS}
        data={items}
        getItemType={(item) => item.type}
        contentContainerStyle={{ ...inset, paddingBottom: spacing.sm }}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            {isPast && <PastClassBanner isArchived={!!classRoom} />}
            {(entry.threads.length >= MIN_ROW_COUNT_FOR_SEARCH || searchText !== '') && (
              <SearchField
                label={formatMessage({
                  id: 'messages.list.search',
                  defaultMessage: 'Find a student or group',
                })}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </View>
        }
        ListFooterComponent={<KeptItemsRow style={styles.keptItems} />}
        ListEmptyComponent={
          <ListHint
            searchText={searchText}
            emptyText={formatMessage({
              id: 'messages.list.empty',
              defaultMessage: 'No conversations.',
            })}
          />
        }
      />
      {/* With large text the card would leave the list no room. Manage class has it too. */}
      {canManage && classRoom && !hasLargeText && (
        <View style={[styles.footer, { paddingHorizontal: horizontalPadding }]}>
          <JoinCodeCard classRoom={classRoom} />
        </View>
      )}
    </>
  );
}

function PastClassBanner({ isArchived }: { isArchived: boolean }) {
  const { formatMessage } = useIntl();
  const message = isArchived
    ? formatMessage({
        id: 'messages.list.archivedBanner',
        defaultMessage: 'This class is archived. You can read its messages, but not send new ones.',
      })
    : formatMessage({
        id: 'messages.list.leftBanner',
        defaultMessage:
          'You are no longer in this class. You can still read your messages with the teacher.',
      });
  return <Banner tone="primary" icon="archive-outline" message={message} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gap, paddingVertical: spacing.xs },
  keptItems: { margin: spacing.gap },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.gap },
});
