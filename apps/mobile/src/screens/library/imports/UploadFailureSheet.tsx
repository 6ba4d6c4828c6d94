import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { FileItem } from '@/database/library/fileItemRepository';
import { useIntl } from '@/hooks/common/useIntl';

import { useUploadAction, useUploadFailureMessage } from './useUploadStatus';

export function UploadFailureSheet({ item, onClose }: { item: FileItem; onClose: () => void }) {
  const { formatMessage } = useIntl();
  const upload = useUploadAction();
  const message = useUploadFailureMessage(item.id);

  function retryUpload() {
    upload.mutate(item);
    onClose();
  }

  return (
    <Sheet
      title={formatMessage({ id: 'library.upload.failed', defaultMessage: 'Upload failed' })}
      subtitle={item.title}
      footer={
        <Button
          label={formatMessage({ id: 'library.upload.retry', defaultMessage: 'Retry upload' })}
          icon="refresh"
          onPress={retryUpload}
        />
      }
      onClose={onClose}
    >
      {message && <Banner tone="error" icon="alert-circle-outline" message={message} />}
      <Text color="mutedText">
        {formatMessage({
          id: 'library.upload.failureHint',
          defaultMessage: 'The file is safe on this device, and you can still open it.',
        })}
      </Text>
    </Sheet>
  );
}
