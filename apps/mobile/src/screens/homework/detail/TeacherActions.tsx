import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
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
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'edit' | 'copy' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const withdraw = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: formatMessage({
        id: 'homework.withdraw.title',
        defaultMessage: 'Withdraw this homework?',
      }),
      message: formatMessage({
        id: 'homework.withdraw.message',
        defaultMessage:
          'It is removed from your students’ diaries. You can still see it in the conversation.',
      }),
      confirmLabel: formatMessage({ id: 'homework.withdraw.action', defaultMessage: 'Withdraw' }),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMessage(account, message.id);
    showToast({
      message: formatMessage(
        { id: 'homework.withdraw.toast', defaultMessage: '“{title}” was withdrawn' },
        { title: message.homework.title },
      ),
    });
    onWithdrawn();
  });
  return (
    <View style={styles.actions}>
      {!isArchived && (
        <Chip
          label={formatMessage({ id: 'common.edit', defaultMessage: 'Edit' })}
          icon="create-outline"
          onPress={() => setOpenSheet('edit')}
        />
      )}
      <Chip
        label={formatMessage({ id: 'homework.copy.action', defaultMessage: 'Copy' })}
        aria-label={formatMessage({
          id: 'homework.copy.actionLabel',
          defaultMessage: 'Copy to classes',
        })}
        icon="copy-outline"
        onPress={() => setOpenSheet('copy')}
      />
      {!isArchived && (
        <Chip
          label={formatMessage({ id: 'homework.withdraw.action', defaultMessage: 'Withdraw' })}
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
