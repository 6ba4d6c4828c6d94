import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { FileItem } from '@/database/library/fileItemRepository';
import { useIntl } from '@/hooks/common/useIntl';

import { useUploadAction } from './useUploadStatus';

interface UploadButtonProps {
  item: FileItem;
  /** Shows the button's text, where there is a line for it. */
  hasLabel?: boolean;
  onShowFailure: () => void;
}

/** "Share to cloud" for an item that is only on the device, and "Retry" after a failed upload. */
export function UploadButton({ item, hasLabel = false, onShowFailure }: UploadButtonProps) {
  const { formatMessage } = useIntl();
  const upload = useUploadAction();
  const buttons = {
    local: {
      label: formatMessage({ id: 'library.upload.share', defaultMessage: 'Share to cloud' }),
      'aria-label': formatMessage(
        { id: 'library.upload.shareNamed', defaultMessage: 'Share {title} to cloud' },
        { title: item.title },
      ),
      icon: 'cloud-upload-outline',
      onPress: () => upload.mutate(item),
    },
    failed: {
      label: formatMessage({ id: 'common.retry', defaultMessage: 'Retry' }),
      'aria-label': formatMessage(
        { id: 'library.upload.retryNamed', defaultMessage: 'Retry uploading {title}' },
        { title: item.title },
      ),
      icon: 'refresh',
      onPress: onShowFailure,
    },
  } as const;
  if (item.uploadState !== 'local' && item.uploadState !== 'failed') return null;

  const button = buttons[item.uploadState];
  return hasLabel ? (
    <Button variant="link" style={styles.link} {...button} />
  ) : (
    <IconButton color="primary" {...button} />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
