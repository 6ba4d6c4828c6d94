import { defineMessage, type MessageDescriptor } from '@formatjs/intl';

import type { IconName } from '@/components/common/Icon';
import type { FileItem } from '@/database/library/fileItemRepository';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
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
  local: {
    label: defineMessage({ id: 'library.upload.local', defaultMessage: 'On this device' }),
    icon: 'phone-portrait-outline',
    color: 'mutedText',
  },
  offline: {
    label: defineMessage({
      id: 'library.download.waiting',
      defaultMessage: 'Waiting for connection',
    }),
    icon: 'cloud-offline-outline',
    color: 'warning',
  },
  uploading: {
    label: defineMessage({ id: 'library.upload.uploading', defaultMessage: 'Uploading…' }),
    icon: 'cloud-upload-outline',
    color: 'primary',
  },
  synced: {
    label: defineMessage({ id: 'library.upload.synced', defaultMessage: 'In the cloud' }),
    icon: 'cloud-done-outline',
    color: 'success',
  },
  failed: {
    label: defineMessage({ id: 'library.upload.failed', defaultMessage: 'Upload failed' }),
    icon: 'alert-circle-outline',
    color: 'error',
  },
} satisfies Record<string, Omit<UploadStatus, 'label'> & { label: MessageDescriptor }>;

export function useUploadStatus({ id, uploadState }: FileItem): UploadStatus {
  const { formatMessage } = useIntl();
  const isOnline = useIsOnline();
  const fraction = useUploadProgress(id) ?? 0;
  const isWaiting = uploadState === 'uploading' && !isOnline;
  const { label, ...appearance } = STATUSES[isWaiting ? 'offline' : uploadState];
  const status = { ...appearance, label: formatMessage(label) };
  if (uploadState !== 'uploading' || isWaiting) return status;
  if (fraction === 0) return { ...status, fraction };
  const progressLabel = formatMessage(
    { id: 'library.upload.uploadingPercent', defaultMessage: 'Uploading… {percent, number}%' },
    { percent: Math.floor(fraction * 100) },
  );
  return { ...status, label: progressLabel, fraction };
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
