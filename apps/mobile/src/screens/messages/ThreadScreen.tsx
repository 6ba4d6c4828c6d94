import { Screen } from '@/components/common/Screen';
import type { RootScreenProps } from '@/navigation/routes';

import { ThreadPane } from './thread/ThreadPane';

export function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const { threadId } = route.params;
  return (
    <Screen>
      <ThreadPane key={threadId} threadId={threadId} hasBackButton />
    </Screen>
  );
}
