import { useAttachmentState } from '@/hooks/messages/useAttachmentState';

import { ReaderLoader } from './ReaderLoader';
import { ReaderPlaceholder } from './ReaderPlaceholder';
import { RemovedAttachmentNotice } from './RemovedAttachmentNotice';
import { useCurrentPane } from './workspace/workspaceContext';

/** One pane's item, which closes when the user loses access to the open attachment. */
export function ReaderPane() {
  const { item } = useCurrentPane();
  const isAttachment = item.itemType === 'attachment';
  const { data, error, refetch } = useAttachmentState(isAttachment ? item.itemId : undefined);
  if (!isAttachment || data?.isAvailable) return <ReaderLoader key={data?.fileKey} params={item} />;
  if (!data) return <ReaderPlaceholder error={error} onRetry={refetch} />;
  return <RemovedAttachmentNotice hasNotebook={data.hasNotebook} />;
}
