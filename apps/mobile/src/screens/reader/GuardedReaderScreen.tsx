import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useIntl } from '@/hooks/common/useIntl';
import { useAttachmentState } from '@/hooks/messages/useAttachmentState';
import type { RootScreenProps } from '@/navigation/routes';

import { ReaderPlaceholder } from './ReaderPlaceholder';
import { ReaderScreen } from './ReaderScreen';

/** The Reader, which is replaced by a notice when the user loses access to the open attachment. */
export function GuardedReaderScreen(props: RootScreenProps<'Reader'>) {
  const { formatMessage } = useIntl();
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
      <StackHeader
        title={formatMessage({ id: 'reader.removed.header', defaultMessage: 'Attachment' })}
      />
      <EmptyState
        icon="document-outline"
        title={formatMessage({
          id: 'reader.removed.title',
          defaultMessage: 'This is no longer available',
        })}
        hint={
          data.hasNotebook
            ? formatMessage({
                id: 'reader.removed.hintWithNotebook',
                defaultMessage:
                  'It was removed. Your writing is safe in a notebook in your library.',
              })
            : formatMessage({
                id: 'reader.removed.hint',
                defaultMessage: 'It was removed, or you are no longer in its conversation.',
              })
        }
      >
        {data.hasNotebook && (
          <Button
            label={formatMessage({
              id: 'reader.removed.openNotebook',
              defaultMessage: 'Open my notebook',
            })}
            onPress={() => props.navigation.replace('Reader', { itemType: 'notebook', itemId })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
