import type { IconName } from '@/components/common/Icon';
import type { FileItem } from '@/database/library/fileItemRepository';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useUploadProgress } from '@/hooks/sync/useUploadProgress';
import { saveItemHandler } from '@/services/library/itemSendHandlers';
import { enqueueItemUpload } from '@/services/library/itemUpdates';
import type { ColorName } from '@/theme';
import { formatErrorRecord } from '@/utils/common/userError';

interface UploadStatus {
  label: string;
  icon: IconName;
  color: ColorName;
  /** From 0 to 1, while bytes are being sent. */
  fraction?: number;
}

const STATUSES = {
  local: { label: 'On this device', icon: 'phone-portrait-outline', color: 'mutedText' },
  offline: { label: 'Waiting for connection', icon: 'cloud-offline-outline', color: 'warning' },
  uploading: { label: 'Uploading…', icon: 'cloud-upload-outline', color: 'primary' },
  synced: { label: 'In the cloud', icon: 'cloud-done-outline', color: 'success' },
  failed: { label: 'Upload failed', icon: 'alert-circle-outline', color: 'error' },
} satisfies Record<string, UploadStatus>;

export function useUploadStatus({ id, uploadState }: FileItem): UploadStatus {
  const isOnline = useIsOnline();
  const fraction = useUploadProgress(id) ?? 0;
  if (uploadState !== 'uploading') return STATUSES[uploadState];
  if (!isOnline) return STATUSES.offline;
  const label = fraction > 0 ? `Uploading… ${Math.floor(fraction * 100)}%` : 'Uploading…';
  return { ...STATUSES.uploading, label, fraction };
}

/** Returns why the item's upload failed, in the user's words. */
export function useUploadFailureMessage(itemId: string): string | undefined {
  const { data: entries } = useLocalQuery({
    queryKey: ['itemUploads', itemId],
    tables: [sendQueueEntries],
    read: (database) => listQueueEntries(database, saveItemHandler, itemId),
  });
  const failure = entries?.[0]?.failure;
  return failure ? formatErrorRecord(failure) : undefined;
}

/** Shares a media item to the cloud, or repeats a failed upload. */
export function useUploadAction() {
  const account = useAccount();
  return useAction((item: FileItem) =>
    account.database.runTransaction((transaction) => enqueueItemUpload(transaction, account, item)),
  );
}
