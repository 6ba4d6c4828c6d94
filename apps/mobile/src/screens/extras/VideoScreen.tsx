import { VideoPlayer } from '../../components/playback/VideoPlayer';
import type { RootScreenProps } from '../../navigation/routes';
import { ViewerScreen } from './ViewerScreen';

export function VideoScreen({ route }: RootScreenProps<'Video'>) {
  const { title, file } = route.params;
  return (
    <ViewerScreen title={title}>
      <VideoPlayer title={title} file={file} />
    </ViewerScreen>
  );
}
