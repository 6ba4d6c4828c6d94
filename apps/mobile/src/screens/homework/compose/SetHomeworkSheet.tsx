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
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

import { AudienceField } from './AudienceField';
import { useSetHomeworkForm, type SetHomeworkOptions } from './useSetHomeworkForm';

function NoClassSheet({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();

  function openClassroom() {
    onClose();
    navigation.popTo('Tabs', { screen: 'Classroom' });
  }

  return (
    <Sheet
      title={formatMessage({ id: 'homework.compose.title', defaultMessage: 'Set homework' })}
      onClose={onClose}
    >
      <ClassroomSyncGate>
        <EmptyState
          icon="people-outline"
          title={formatMessage({
            id: 'homework.compose.noClassTitle',
            defaultMessage: 'No class yet',
          })}
          hint={formatMessage({
            id: 'homework.compose.noClassHint',
            defaultMessage: 'Create one in Classroom first.',
          })}
        >
          <Button
            label={formatMessage({
              id: 'homework.goToClassroom',
              defaultMessage: 'Go to Classroom',
            })}
            onPress={openClassroom}
          />
        </EmptyState>
      </ClassroomSyncGate>
    </Sheet>
  );
}

/** Sets homework from the Agenda or from a book, outside its conversation. */
export function SetHomeworkSheet(props: SetHomeworkOptions) {
  const { formatMessage } = useIntl();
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
        label={formatMessage({ id: 'homework.compose.title', defaultMessage: 'Set homework' })}
        disabled={!!form.homeworkErrors.dueDate}
        isLoading={send.isPending}
        onPress={() => send.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title={formatMessage({ id: 'homework.compose.title', defaultMessage: 'Set homework' })}
      subtitle={
        openPage &&
        formatMessage({
          id: 'homework.compose.bookHint',
          defaultMessage: 'Students open these pages in their own copy.',
        })
      }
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
        label={formatMessage({
          id: 'homework.fields.instructions',
          defaultMessage: 'Instructions',
        })}
        placeholder={formatMessage({ id: 'homework.fields.optional', defaultMessage: 'Optional' })}
        value={values.text}
        error={form.textError}
        onChangeText={(text) => update({ text })}
      />
      <DraftAttachmentList
        attachments={values.attachments}
        onChange={(attachments) => update({ attachments })}
      />
      <Button
        label={
          openPage
            ? formatMessage({
                id: 'homework.compose.attachWorksheet',
                defaultMessage: 'Attach a worksheet',
              })
            : formatMessage({
                id: 'homework.compose.attach',
                defaultMessage: 'Attach pages or a worksheet',
              })
        }
        icon="attach"
        variant="tinted"
        onPress={() => setIsPicking(true)}
      />
    </Sheet>
  );
}
