import type { Schemas } from '@deskleaf/api-client';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import {
  ListHint,
  MIN_ROW_COUNT_FOR_SEARCH,
  SEARCHABLE_LIST_PROPS,
} from '@/components/common/searchableList';
import { SearchField } from '@/components/common/SearchField';
import { Tag } from '@/components/common/Tag';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { ClassroomIllustration } from '@/screens/classes/ClassroomIllustration';
import { ShowJoinCodeButton } from '@/screens/classes/join/ShowJoinCodeButton';
import { spacing } from '@/theme';
import { createTextMatcher } from '@/utils/search/searchText';

import { RemovedStudents } from './RemovedStudents';
import { ResetCodeSheet } from './ResetCodeSheet';
import { StudentMenu } from './StudentMenu';

export function Roster({ classRoom }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
  const { screenPadding } = useLayout();
  const [searchText, setSearchText] = useState('');
  const [menuStudent, setMenuStudent] = useState<Schemas['ClassStudent'] | null>(null);
  const [resetStudent, setResetStudent] = useState<Schemas['ClassStudent'] | null>(null);
  const { id: classId, students, removedStudents = [], archived } = classRoom;
  const matchesSearch = createTextMatcher(searchText);

  if (archived && students.length === 0) {
    return (
      <EmptyState
        icon="people"
        title={formatMessage({ id: 'classes.roster.archivedEmpty', defaultMessage: 'No students' })}
        hint={formatMessage({
          id: 'classes.roster.archivedEmptyHint',
          defaultMessage: 'Nobody can join an archived class.',
        })}
      />
    );
  }
  if (students.length + removedStudents.length === 0) {
    return (
      <EmptyState
        illustration={<ClassroomIllustration />}
        title={formatMessage({ id: 'classes.roster.empty', defaultMessage: 'No students yet' })}
        hint={formatMessage({
          id: 'classes.roster.emptyHint',
          defaultMessage: 'Students appear here as soon as they type or scan the join code.',
        })}
      >
        <ShowJoinCodeButton classId={classId} />
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        {...SEARCHABLE_LIST_PROPS}
        data={students.filter(({ displayName, email }) => matchesSearch(`${displayName} ${email}`))}
        contentContainerStyle={{ paddingHorizontal: screenPadding, paddingBottom: spacing.md }}
        renderItem={({ item: student }) => (
          <ListRow
            title={student.displayName}
            subtitle={student.email}
            leading={<Avatar name={student.displayName} />}
            trailing={
              student.isMuted && (
                <Tag
                  label={formatMessage({ id: 'classes.roster.muted', defaultMessage: 'Muted' })}
                  tone="warning"
                />
              )
            }
            trailingAction={
              !archived && (
                <IconButton
                  icon="ellipsis-horizontal"
                  label={formatMessage(
                    { id: 'classes.roster.options', defaultMessage: 'Options for {name}' },
                    { name: student.displayName },
                  )}
                  color="mutedText"
                  onPress={() => setMenuStudent(student)}
                />
              )
            }
            style={styles.row}
          />
        )}
        ListHeaderComponent={
          students.length >= MIN_ROW_COUNT_FOR_SEARCH || searchText !== '' ? (
            <SearchField
              label={formatMessage({
                id: 'classes.roster.search',
                defaultMessage: 'Find a student',
              })}
              value={searchText}
              containerStyle={styles.row}
              onChangeText={setSearchText}
            />
          ) : null
        }
        ListEmptyComponent={
          <ListHint
            searchText={searchText}
            emptyText={formatMessage({
              id: 'classes.roster.noMembers',
              defaultMessage: 'Nobody is in this class now.',
            })}
          />
        }
        ListFooterComponent={
          archived ? null : <RemovedStudents classId={classId} students={removedStudents} />
        }
      />
      {menuStudent && (
        <StudentMenu
          classId={classId}
          student={menuStudent}
          onIssueResetCode={() => setResetStudent(menuStudent)}
          onClose={() => setMenuStudent(null)}
        />
      )}
      {resetStudent && (
        <ResetCodeSheet
          classId={classId}
          student={resetStudent}
          onClose={() => setResetStudent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
