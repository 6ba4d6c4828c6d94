import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StackHeader } from '@/components/common/StackHeader';
import { describeAttachment } from '@/components/messages/attachments/attachmentFormats';
import { AttachmentTile } from '@/components/messages/attachments/AttachmentTile';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { RootScreenProps } from '@/navigation/routes';
import { QueuedMessage } from '@/screens/messages/thread/messages/QueuedMessage';
import { formatPersonName } from '@/utils/classes/personNames';

import { KeptMessage, RecipientLabel } from './KeptMessage';
import { LostMessages } from './LostMessages';
import { useEditElsewhere } from './useEditElsewhere';
import { useKeptItems } from './useKeptItems';

export function KeptItemsScreen({ navigation }: RootScreenProps<'KeptItems'>) {
  const { formatMessage } = useIntl();
  const { data, error, refetch } = useKeptItems();
  const { drafts } = useAccount();
  const { editMessage, editDraft, sheet } = useEditElsewhere();
  const { lostMessages = [], unsentEntries = [], draftRows = [], copies = [] } = data ?? {};

  function renderContent() {
    if (error)
      return (
        <ErrorState
          title={formatMessage({
            id: 'messages.kept.loadError',
            defaultMessage: 'This did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      );
    if (data && Object.values(data).every((items) => items.length === 0)) {
      const hint = formatMessage({
        id: 'messages.kept.emptyHint',
        defaultMessage:
          'Your unsent messages, drafts and writing stay here when a conversation closes.',
      });
      return (
        <EmptyState
          icon="archive-outline"
          title={formatMessage({ id: 'messages.kept.empty', defaultMessage: 'Nothing here' })}
          hint={hint}
        />
      );
    }
    return (
      <FormScrollView>
        <LostMessages rows={lostMessages} />
        {unsentEntries.length > 0 && (
          <SectionHeader
            title={formatMessage({
              id: 'messages.kept.unsent',
              defaultMessage: 'Messages that were not sent',
            })}
          />
        )}
        {unsentEntries.map((entry) => (
          <View key={entry.id}>
            <RecipientLabel threadTitle={entry.payload.thread.title} />
            <QueuedMessage entry={entry} onEdit={editMessage} />
          </View>
        ))}
        {draftRows.length > 0 && (
          <SectionHeader
            title={formatMessage({ id: 'messages.kept.drafts', defaultMessage: 'Drafts' })}
          />
        )}
        {draftRows.map(({ threadId, threadTitle, data: draft }) => (
          <KeptMessage
            key={threadId}
            threadTitle={threadTitle}
            homeworkTitle={draft.isHomework ? draft.homework?.title : undefined}
            text={draft.text}
            attachments={draft.attachments}
            action={
              editDraft && (
                <Chip
                  icon="create-outline"
                  label={formatMessage({ id: 'common.edit', defaultMessage: 'Edit' })}
                  onPress={() => editDraft(threadId)}
                />
              )
            }
            onDiscard={() => drafts.discardDraft(threadId)}
          />
        ))}
        {copies.length > 0 && (
          <SectionHeader
            title={formatMessage({
              id: 'messages.kept.copies',
              defaultMessage: 'Copies that you wrote on',
            })}
          />
        )}
        {copies.map(({ id, senderName, isFromTeacher, data: attachment }) => (
          <AttachmentTile
            key={id}
            attachment={attachment}
            isFromTeacher={isFromTeacher}
            caption={`${describeAttachment(attachment)} · ${formatMessage({ id: 'messages.kept.sender', defaultMessage: 'from {senderName}' }, { senderName: formatPersonName(senderName) })}`}
            onPress={() => navigation.navigate('Reader', { itemType: 'attachment', itemId: id })}
          />
        ))}
      </FormScrollView>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'messages.kept.title', defaultMessage: 'Kept for you' })}
        subtitle={formatMessage({
          id: 'messages.kept.subtitle',
          defaultMessage: 'Your own messages and writing',
        })}
      />
      {renderContent()}
      {sheet}
    </Screen>
  );
}
