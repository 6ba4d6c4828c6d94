import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { removeMessage } from '@/services/messages/moderation';
import { confirmAction, showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';

import { CopyHomeworkSheet } from './CopyHomeworkSheet';
import { EditHomeworkSheet } from './EditHomeworkSheet';

interface TeacherActionsProps {
  message: HomeworkMessage;
  isArchived: boolean;
  onWithdrawn: () => void;
}

export function TeacherActions({ message, isArchived, onWithdrawn }: TeacherActionsProps) {
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'edit' | 'copy' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const withdraw = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this homework?',
      message:
        'It is removed from your students’ diaries. You can still see it in the conversation.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMessage(account, message.id);
    showToast({ message: `“${message.homework.title}” was withdrawn` });
    onWithdrawn();
  });
  return (
    <View style={styles.actions}>
      {!isArchived && (
        <Chip label="Edit" icon="create-outline" onPress={() => setOpenSheet('edit')} />
      )}
      <Chip
        label="Copy"
        aria-label="Copy to classes"
        icon="copy-outline"
        onPress={() => setOpenSheet('copy')}
      />
      {!isArchived && (
        <Chip
          label="Withdraw"
          icon="close-circle-outline"
          disabled={withdraw.isPending}
          onPress={() => withdraw.mutate()}
        />
      )}
      {openSheet === 'edit' && <EditHomeworkSheet message={message} onClose={closeSheet} />}
      {openSheet === 'copy' && <CopyHomeworkSheet message={message} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
