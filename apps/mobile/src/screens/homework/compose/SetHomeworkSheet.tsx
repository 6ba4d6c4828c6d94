import { LIMITS } from '@deskleaf/api-client';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { HomeworkFields } from '@/components/homework/HomeworkFields';
import { AttachmentPicker } from '@/components/messages/attachmentPicker/AttachmentPicker';
import { DraftAttachmentList } from '@/components/messages/attachmentPicker/DraftAttachmentList';
import { PageRangeFields } from '@/components/messages/attachmentPicker/PageRangeFields';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import { useRootNavigation } from '@/navigation/routes';

import { AudienceField } from './AudienceField';
import { useSetHomeworkForm, type SetHomeworkOptions } from './useSetHomeworkForm';

function NoClassSheet({ onClose }: { onClose: () => void }) {
  const navigation = useRootNavigation();

  function openClassroom() {
    onClose();
    navigation.popTo('Tabs', { screen: 'Classroom' });
  }

  return (
    <Sheet title="Set homework" onClose={onClose}>
      <ClassroomSyncGate>
        <EmptyState
          icon="people-outline"
          title="No class yet"
          hint="Create one in Classroom first."
        >
          <Button label="Go to Classroom" onPress={openClassroom} />
        </EmptyState>
      </ClassroomSyncGate>
    </Sheet>
  );
}

/** Sets homework from the Agenda or from a book, outside its conversation. */
export function SetHomeworkSheet(props: SetHomeworkOptions) {
  const { openPage, onClose } = props;
  const { values, update, threads, send, ...form } = useSetHomeworkForm(props);
  const [isPicking, setIsPicking] = useState(false);
  if (threads?.length === 0) return <NoClassSheet onClose={onClose} />;
  if (isPicking) {
    return (
      <AttachmentPicker
        attachments={values.attachments}
        maxCount={LIMITS.messageMaxAttachments - (openPage ? 1 : 0)}
        onChange={(attachments) => update({ attachments })}
        onClose={() => setIsPicking(false)}
      />
    );
  }

  const footer = (
    <>
      <ErrorBanner error={send.error} />
      <Button
        label="Set homework"
        disabled={!!form.homeworkErrors.dueDate}
        isLoading={send.isPending}
        onPress={() => send.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title="Set homework"
      subtitle={openPage && 'Students open these pages in their own copy.'}
      footer={footer}
      onClose={form.closeWithGuard}
    >
      <AudienceField
        threads={threads ?? []}
        value={form.thread}
        error={form.audienceError}
        onChange={({ id }) => update({ threadId: id })}
      />
      {openPage && (
        <PageRangeFields
          values={values.pageRange}
          onChange={(pageRange) => update({ pageRange })}
        />
      )}
      <HomeworkFields
        values={values.homework}
        errors={form.homeworkErrors}
        onChange={(homework) => update({ homework })}
      />
      <TextField
        multiline
        label="Instructions"
        placeholder="Optional"
        value={values.text}
        error={form.textError}
        onChangeText={(text) => update({ text })}
      />
      <DraftAttachmentList
        attachments={values.attachments}
        onChange={(attachments) => update({ attachments })}
      />
      <Button
        label={openPage ? 'Attach a worksheet' : 'Attach pages or a worksheet'}
        icon="attach"
        variant="tinted"
        onPress={() => setIsPicking(true)}
      />
    </Sheet>
  );
}
