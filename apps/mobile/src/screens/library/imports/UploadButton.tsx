import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { FileItem } from '../../../database/fileItemRepository';
import { useUploadAction, useUploadFailureMessage } from './useUploadStatus';

interface UploadButtonProps {
  item: FileItem;
  /** Shows the button's text, where there is a line for it. */
  hasLabel?: boolean;
}

/** "Share to cloud" for an item that is only on the device, and "Retry" after a failed upload. */
export function UploadButton({ item, hasLabel = false }: UploadButtonProps) {
  const upload = useUploadAction();
  const [failedItem, setFailedItem] = useState<FileItem | null>(null);
  const buttons = {
    local: {
      label: 'Share to cloud',
      'aria-label': `Share ${item.title} to cloud`,
      icon: 'cloud-upload-outline',
      onPress: () => upload.mutate(item),
    },
    failed: {
      label: 'Retry',
      'aria-label': `Retry uploading ${item.title}`,
      icon: 'refresh',
      onPress: () => setFailedItem(item),
    },
  } as const;
  if (item.uploadState !== 'local' && item.uploadState !== 'failed') return null;

  const button = buttons[item.uploadState];
  return (
    <>
      {hasLabel ? (
        <Button variant="link" style={styles.link} {...button} />
      ) : (
        <IconButton color="primary" {...button} />
      )}
      {failedItem && <UploadFailureSheet item={failedItem} onClose={() => setFailedItem(null)} />}
    </>
  );
}

function UploadFailureSheet({ item, onClose }: { item: FileItem; onClose: () => void }) {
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

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
