import type { Thread } from '@/database/messages/threadRepository';
import { compareIsoDates, compareNames } from '@/utils/common/compare';
import { getThreadTitle } from '@/utils/messages/threadText';
import { createTextMatcher } from '@/utils/search/searchText';

import type { ClassEntry } from './classEntries';

export type SectionName = 'groups' | 'students' | 'teacher' | 'past';

export type ThreadListItem =
  | { type: 'thread'; id: string; thread: Thread }
  | { type: 'section'; id: SectionName; isEmpty: boolean };

function compareTitles(first: Thread, second: Thread): number {
  return compareNames(first.title, second.title);
}

function compareRecency(first: Thread, second: Thread): number {
  const order = compareIsoDates(second.lastMessage?.sentAt ?? '', first.lastMessage?.sentAt ?? '');
  return order || compareTitles(first, second);
}

function createThreadItems(threads: Thread[]): ThreadListItem[] {
  return threads.map((thread) => ({ type: 'thread', id: thread.id, thread }));
}

function createSection(
  id: SectionName,
  threads: Thread[],
  isVisibleWhenEmpty = false,
): ThreadListItem[] {
  const isEmpty = threads.length === 0;
  if (isEmpty && !isVisibleWhenEmpty) return [];
  return [{ type: 'section', id, isEmpty }, ...createThreadItems(threads)];
}

/** Groups keep their order by name, and private threads put the latest conversation first. */
export function createThreadListItems(
  { threads, isPast }: Pick<ClassEntry, 'threads' | 'isPast'>,
  isClassManager: boolean,
  searchText = '',
): ThreadListItem[] {
  const matchesSearch = createTextMatcher(searchText);
  const matches = threads.filter((thread) => matchesSearch(getThreadTitle(thread)));
  // Every thread of a past class is archived, so there they stay in their sections.
  const pastThreads = matches.filter(({ archived }) => archived && !isPast);
  const getThreads = (audienceType: Thread['audienceType']) =>
    matches.filter(
      (thread) => thread.audienceType === audienceType && (isPast || !thread.archived),
    );
  const showsHints = isClassManager && !isPast && searchText === '';
  return [
    ...createThreadItems(getThreads('class')),
    ...createSection('groups', getThreads('group').sort(compareTitles), showsHints),
    ...createSection(
      isClassManager ? 'students' : 'teacher',
      getThreads('student').sort(compareRecency),
      showsHints,
    ),
    ...createSection('past', pastThreads.sort(compareRecency)),
  ];
}
