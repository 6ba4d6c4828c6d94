import { View } from 'react-native';

import { describeAttachment } from '../../../components/attachments/attachmentFormats';
import { AttachmentTile } from '../../../components/attachments/AttachmentTile';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import type { RootScreenProps } from '../../../navigation/routes';
import { QueuedMessage } from '../thread/messages/QueuedMessage';
import { useEditElsewhere } from './useEditElsewhere';
import { useKeptItems } from './useKeptItems';

export function KeptItemsScreen({ navigation }: RootScreenProps<'KeptItems'>) {
  const { data, error, refetch } = useKeptItems();
  const { editMessage, sheet } = useEditElsewhere();
  const { unsentEntries = [], copies = [] } = data ?? {};

  function renderContent() {
    if (error) return <ErrorState title="This did not load" error={error} onRetry={refetch} />;
    if (data && unsentEntries.length + copies.length === 0) {
      const hint = 'Your unsent messages and your writing stay here when a conversation closes.';
      return <EmptyState icon="archive-outline" title="Nothing here" hint={hint} />;
    }
    return (
      <FormScrollView>
        {unsentEntries.length > 0 && <SectionHeader title="Messages that were not sent" />}
        {unsentEntries.map((entry) => (
          <View key={entry.id}>
            <Text variant="captionStrong" color="mutedText" align="right">
              To {entry.payload.thread.title}
            </Text>
            <QueuedMessage entry={entry} onEdit={editMessage} />
          </View>
        ))}
        {copies.length > 0 && <SectionHeader title="Copies that you wrote on" />}
        {copies.map(({ id, senderName, data: attachment }) => (
          <AttachmentTile
            key={id}
            attachment={attachment}
            caption={`${describeAttachment(attachment)} · from ${senderName}`}
            onPress={() => navigation.navigate('Reader', { itemType: 'attachment', itemId: id })}
          />
        ))}
      </FormScrollView>
    );
  }

  return (
    <Screen>
      <StackHeader title="Kept for you" subtitle="From conversations that have closed" />
      {renderContent()}
      {sheet}
    </Screen>
  );
}
