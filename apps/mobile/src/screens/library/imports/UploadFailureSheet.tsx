import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { FileItem } from '@/database/library/fileItemRepository';

import { useUploadAction, useUploadFailureMessage } from './useUploadStatus';

export function UploadFailureSheet({ item, onClose }: { item: FileItem; onClose: () => void }) {
  const upload = useUploadAction();
  const message = useUploadFailureMessage(item.id);

  function retryUpload() {
    upload.mutate(item);
    onClose();
  }

  return (
    <Sheet
      title="Upload failed"
      subtitle={item.title}
      footer={<Button label="Retry upload" icon="refresh" onPress={retryUpload} />}
      onClose={onClose}
    >
      {message && <Banner tone="error" icon="alert-circle-outline" message={message} />}
      <Text color="mutedText">The file is safe on this device, and you can still open it.</Text>
    </Sheet>
  );
}
