import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { SplitView } from '@/components/common/SplitView';
import { TabHeader } from '@/components/common/TabHeader';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useRootNavigation, type TabRoutes } from '@/navigation/routes';
import { ClassFormSheet } from '@/screens/classes/ClassFormSheet';
import { ClassroomIllustration } from '@/screens/classes/ClassroomIllustration';
import { JoinClassSheet } from '@/screens/classes/join/JoinClassSheet';
import { radii, spacing } from '@/theme';

import { ClassChips } from './list/ClassChips';
import { selectClassEntry, useClassEntries } from './list/classEntries';
import { ClassThreads } from './list/ClassThreads';
import { ClassesError, NoClasses } from './list/NoClasses';
import { SyncBanner } from './list/SyncBanner';
import { ThreadPane } from './thread/ThreadPane';

const LIST_PANE_WIDTH = 360;

export function ClassroomScreen({
  route: { params = {} },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Classroom'>) {
  const { formatMessage } = useIntl();
  const rootNavigation = useRootNavigation();
  const { isWide, screenPadding } = useLayout();
  const canCreateClass = usePermission('class.create');
  const canManage = usePermission('class.manage');
  const [isAddingClass, setIsAddingClass] = useState(false);
  const { entries, error, isReadError, isLoading } = useClassEntries();
  const entry = selectClassEntry(entries ?? [], params);
  const isSplit = isWide && (!!entry || isLoading);
  const padding = isSplit ? spacing.lg : screenPadding;
  const openThread = entry?.threads.find(({ id }) => id === params.threadId);
  const addLabel = canCreateClass
    ? formatMessage({ id: 'classes.form.new', defaultMessage: 'New class' })
    : formatMessage({ id: 'classes.join.title', defaultMessage: 'Join class' });
  const AddClassSheet = canCreateClass ? ClassFormSheet : JoinClassSheet;

  function selectClass(classId: string): void {
    navigation.setParams({ classId, threadId: undefined });
  }

  function selectThread(threadId: string): void {
    if (isSplit) navigation.setParams({ classId: entry?.id, threadId });
    else rootNavigation.navigate('Thread', { threadId });
  }

  return (
    <Screen>
      <SplitView
        isSplit={isSplit}
        listWidth={LIST_PANE_WIDTH}
        detail={
          openThread && (
            <ThreadPane key={openThread.id} threadId={openThread.id} hasBackButton={!isSplit} />
          )
        }
        placeholder={isLoading ? <DetailSkeleton /> : <NoThreadSelected />}
        onCloseDetail={() => navigation.setParams({ classId: entry?.id, threadId: undefined })}
      >
        <TabHeader
          title={formatMessage({ id: 'messages.classroom.title', defaultMessage: 'Classroom' })}
          horizontalPadding={padding}
        >
          {entry?.classRoom && (
            <IconButton
              icon={canManage ? 'settings-outline' : 'information-circle-outline'}
              label={
                canManage
                  ? formatMessage({ id: 'classes.manage.title', defaultMessage: 'Manage class' })
                  : formatMessage({ id: 'classes.info.title', defaultMessage: 'Class info' })
              }
              onPress={() => rootNavigation.navigate('ClassDetail', { classId: entry.id })}
            />
          )}
          {entry && (
            <IconButton
              icon="add"
              label={addLabel}
              variant="tinted"
              onPress={() => setIsAddingClass(true)}
            />
          )}
        </TabHeader>
        {!!entries?.length && (
          <ClassChips
            entries={entries}
            selectedId={entry?.id}
            horizontalPadding={padding}
            onSelect={selectClass}
          />
        )}
        {entry && (
          <>
            {/* An open thread has an offline banner of its own. */}
            {!openThread && <SyncBanner horizontalMargin={padding} />}
            <ClassThreads
              key={entry.id}
              entry={entry}
              selectedThreadId={openThread?.id}
              horizontalPadding={padding}
              onSelectThread={selectThread}
            />
          </>
        )}
        {entries && !entry && (
          <NoClasses addLabel={addLabel} onAddClass={() => setIsAddingClass(true)} />
        )}
        {!entries && !isLoading && <ClassesError error={error} isReadError={isReadError} />}
        {isLoading && (
          <View style={{ padding }}>
            <SkeletonRows />
          </View>
        )}
      </SplitView>
      {isAddingClass && (
        <AddClassSheet onSaved={selectClass} onClose={() => setIsAddingClass(false)} />
      )}
    </Screen>
  );
}

// No thread opens by itself: that would mark it read, and show it to whoever sees the tablet.
function NoThreadSelected() {
  const { formatMessage } = useIntl();
  return (
    <EmptyState
      illustration={<ClassroomIllustration />}
      title={formatMessage({
        id: 'messages.classroom.noSelection',
        defaultMessage: 'Choose a conversation',
      })}
      hint={formatMessage({
        id: 'messages.classroom.noSelectionHint',
        defaultMessage: 'Its messages, homework and attachments open here.',
      })}
    />
  );
}

function DetailSkeleton() {
  return (
    <View aria-hidden style={styles.skeletonPane}>
      <Skeleton style={styles.skeletonIllustration} />
      <Skeleton style={styles.skeletonTitle} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonPane: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  skeletonIllustration: { width: 180, height: 180, borderRadius: radii.pill },
  skeletonTitle: { width: 240, height: 20 },
});
