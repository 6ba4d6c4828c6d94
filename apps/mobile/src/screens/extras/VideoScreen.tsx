import { EmptyState } from '@/components/common/EmptyState';
import { VideoPlayer } from '@/components/media/playback/VideoPlayer';
import { useIntl } from '@/hooks/common/useIntl';
import { useAttachmentState } from '@/hooks/messages/useAttachmentState';
import type { RootScreenProps } from '@/navigation/routes';

import { ViewerScreen } from './ViewerScreen';

export function VideoScreen({ route }: RootScreenProps<'Video'>) {
  const { formatMessage } = useIntl();
  const { title, file, attachmentId } = route.params;
  const isRemoved = useAttachmentState(attachmentId).data?.isAvailable === false;
  return (
    <ViewerScreen title={title}>
      {isRemoved ? (
        <EmptyState
          icon="videocam-off-outline"
          title={formatMessage({
            id: 'extras.video.removedTitle',
            defaultMessage: 'This is no longer available',
          })}
          hint={formatMessage({
            id: 'extras.video.removedHint',
            defaultMessage: 'It was removed, or you are no longer in its conversation.',
          })}
        />
      ) : (
        <VideoPlayer title={title} file={file} />
      )}
    </ViewerScreen>
  );
}
