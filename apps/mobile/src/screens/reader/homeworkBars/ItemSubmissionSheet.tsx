import { useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import { findItem, LIBRARY_TABLES } from '@/database/library/libraryRepository';
import { messages } from '@/database/schema/classroom';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useToday } from '@/hooks/common/useToday';
import { SubmissionSheet } from '@/screens/homework/submissions/SubmissionSheet';
import { listCurrentHomework } from '@/services/homework/agendaEntries';
import { createDraftAttachment } from '@/services/messages/attachments/snapshotAttachments';
import { formatDueDate } from '@/utils/common/dateFormats';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';

interface ItemSubmissionSheetProps {
  itemType: 'notebook' | 'handout';
  itemId: string;
  onClose: () => void;
}

/** Asks which homework a library item answers, then hands it in. */
export function ItemSubmissionSheet({ itemType, itemId, onClose }: ItemSubmissionSheetProps) {
  const { formatMessage } = useIntl();
  const today = useToday();
  const [selectedMessage, setSelectedMessage] = useState<HomeworkMessage | null>(null);
  const { data } = useLocalQuery({
    queryKey: ['submissionItem', itemId, today],
    tables: [...LIBRARY_TABLES, messages],
    read: async (database) => ({
      item: await findItem(database, itemType, itemId),
      homeworkMessages: await listCurrentHomework(database, today),
    }),
  });
  if (selectedMessage && data?.item) {
    return (
      <SubmissionSheet
        message={selectedMessage}
        openItem={createDraftAttachment(data.item)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' })}
      subtitle={formatMessage({
        id: 'homework.submit.chooseHomework',
        defaultMessage: 'Which homework is this for?',
      })}
      onClose={onClose}
    >
      {data?.homeworkMessages.length === 0 && (
        <ClassroomSyncGate>
          <EmptyState
            icon="clipboard-outline"
            title={formatMessage({
              id: 'homework.submit.nothingDue',
              defaultMessage: 'Nothing is due',
            })}
            hint={formatMessage({
              id: 'homework.submit.nothingDueHint',
              defaultMessage: 'To hand in earlier homework, open it in your Diary.',
            })}
          />
        </ClassroomSyncGate>
      )}
      {data?.homeworkMessages.map((message) => (
        <ListRow
          key={message.id}
          title={message.homework.title}
          subtitle={formatDueDate(message.homework.dueDate, today)}
          leading={<IconTile icon="clipboard" tone="primary" />}
          onPress={() => setSelectedMessage(message)}
        />
      ))}
    </Sheet>
  );
}
