import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';

import type { AnnotationEditor } from './annotationEditor';

interface StorageFailureBannerProps {
  editor: AnnotationEditor;
  pageIndex: number;
}

/** Floats over the page, because moving the page would distort a stroke in progress. */
export function StorageFailureBanner({ editor, pageIndex }: StorageFailureBannerProps) {
  const { formatMessage } = useIntl();
  const { annotationWriter } = useAccount();
  const hasSaveFailed = useStore(annotationWriter.store, ({ status }) => status === 'failed');
  const hasLoadFailed = useStore(editor.store, ({ pages }) => pages.get(pageIndex)?.hasLoadFailed);
  if (!hasSaveFailed && !hasLoadFailed) return null;
  const retry = hasSaveFailed ? annotationWriter.flush : () => editor.loadPage(pageIndex);
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={
        hasSaveFailed
          ? formatMessage({
              id: 'reader.storage.saveFailed',
              defaultMessage:
                'Your latest writing is not saved yet. Keep Deskleaf open and check that this device has free space.',
            })
          : formatMessage({
              id: 'reader.storage.loadFailed',
              defaultMessage: 'Your earlier writing on this page did not load.',
            })
      }
      action={
        <Button
          label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
          variant="link"
          onPress={() => void retry()}
        />
      }
    />
  );
}
