import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useAttachmentState } from '@/hooks/messages/useAttachmentState';
import type { RootScreenProps } from '@/navigation/routes';

import { ReaderPlaceholder } from './ReaderPlaceholder';
import { ReaderScreen } from './ReaderScreen';

/** The Reader, which an attachment leaves as soon as the user loses access to it. */
export function GuardedReaderScreen(props: RootScreenProps<'Reader'>) {
  const { itemType, itemId } = props.route.params;
  const isAttachment = itemType === 'attachment';
  const { data, error, refetch } = useAttachmentState(isAttachment ? itemId : undefined);
  if (!isAttachment || data?.isAvailable) return <ReaderScreen key={data?.fileKey} {...props} />;
  if (!data) {
    return (
      <Screen>
        <ReaderPlaceholder error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Attachment" />
      <EmptyState
        icon="document-outline"
        title="This is no longer available"
        hint={
          data.hasNotebook
            ? 'It was removed. Your writing is safe in a notebook in your library.'
            : 'It was removed, or you are no longer in its conversation.'
        }
      >
        {data.hasNotebook && (
          <Button
            label="Open my notebook"
            onPress={() => props.navigation.replace('Reader', { itemType: 'notebook', itemId })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
