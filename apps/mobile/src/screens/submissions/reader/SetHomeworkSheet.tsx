import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { HomeworkFields } from '../../../components/homework/HomeworkFields';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useAccount } from '../../../hooks/useAccount';
import { useThreads } from '../../../hooks/useClassroom';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useToday';
import { sendMessage } from '../../../services/messages/sendMessage';
import { showToast } from '../../../stores/overlayStore';
import { spacing } from '../../../theme';
import { createEmptyHomework, getHomeworkErrors } from '../../../utils/homeworkValues';
import { getAudienceLabel } from '../../../utils/threadText';
import { getLengthError } from '../../classroom/thread/composer/validateDraft';
import type { ReaderDocument } from '../../reader/document/readerDocument';
import { AudienceField } from './AudienceField';
import { linkBookPages } from './linkBookPages';

interface SetHomeworkSheetProps {
  bookId: string;
  document: ReaderDocument;
  pageLabel: string;
  onClose: () => void;
}

function useSetHomeworkForm({ bookId, document, pageLabel, onClose }: SetHomeworkSheetProps) {
  const account = useAccount();
  const threads = useThreads().data?.filter(({ canSend }) => canSend);
  const [initialValues] = useState(() => ({
    threadId: '',
    firstLabel: pageLabel,
    lastLabel: pageLabel,
    homework: createEmptyHomework(),
    text: '',
  }));
  const [values, setValues] = useState(initialValues);
  const classThreads = threads?.filter(({ audienceType }) => audienceType === 'class') ?? [];
  const onlyClassThread = classThreads.length === 1 ? classThreads[0] : undefined;
  const thread = values.threadId
    ? threads?.find(({ id }) => id === values.threadId)
    : onlyClassThread;
  const homeworkErrors = getHomeworkErrors(values.homework, { today: useToday() });
  const textError = getLengthError(values.text);
  const send = useMutation({
    mutationFn: async () => {
      if (!thread || textError || Object.keys(homeworkErrors).length > 0) return;
      const labels = [values.firstLabel, values.lastLabel];
      const attachments = [await linkBookPages(account.database, { bookId, document }, labels)];
      await sendMessage(account, {
        thread,
        text: values.text,
        attachments,
        homework: values.homework,
      });
      onClose();
      showToast({ message: `Sending to ${getAudienceLabel(thread)}` });
    },
  });
  return {
    values,
    update: (changes: Partial<typeof values>) => setValues({ ...values, ...changes }),
    threads,
    thread,
    send,
    textError,
    homeworkErrors: send.isIdle ? { dueDate: homeworkErrors.dueDate } : homeworkErrors,
    audienceError: send.isIdle || thread ? undefined : 'Choose a class.',
    closeWithGuard: useDiscardGuard(values !== initialValues, onClose),
  };
}

export function SetHomeworkSheet(props: SetHomeworkSheetProps) {
  const { values, update, threads, send, ...form } = useSetHomeworkForm(props);
  if (threads?.length === 0) {
    return (
      <Sheet title="Set as homework" onClose={props.onClose}>
        <EmptyState
          icon="people-outline"
          title="No class yet"
          hint="Create one in Classroom first."
        />
      </Sheet>
    );
  }
  const footer = (
    <>
      <ErrorBanner error={send.error} />
      <Button label="Set homework" isLoading={send.isPending} onPress={() => send.mutate()} />
    </>
  );
  return (
    <Sheet
      title="Set as homework"
      subtitle="Students open these pages in their own copy."
      footer={footer}
      onClose={form.closeWithGuard}
    >
      <AudienceField
        threads={threads ?? []}
        value={form.thread}
        error={form.audienceError}
        onChange={({ id }) => update({ threadId: id })}
      />
      <View style={styles.pages}>
        <TextField
          label="From page"
          autoCapitalize="none"
          value={values.firstLabel}
          containerStyle={styles.page}
          onChangeText={(firstLabel) => update({ firstLabel })}
        />
        <TextField
          label="To page"
          autoCapitalize="none"
          value={values.lastLabel}
          containerStyle={styles.page}
          onChangeText={(lastLabel) => update({ lastLabel })}
        />
      </View>
      <HomeworkFields
        values={values.homework}
        errors={form.homeworkErrors}
        onChange={(homework) => update({ homework })}
      />
      <TextField
        multiline
        label="Instructions"
        value={values.text}
        error={form.textError}
        onChangeText={(text) => update({ text })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', gap: spacing.gap },
  page: { flex: 1 },
});
