import { StackHeader } from '../../../components/StackHeader';
import { useThread } from '../../../hooks/useClassroom';

interface ThreadPaneProps {
  threadId: string;
  hasBackButton: boolean;
}

export function ThreadPane({ threadId, hasBackButton }: ThreadPaneProps) {
  const { data: thread } = useThread(threadId);
  return <StackHeader title={thread?.title ?? ''} hasBackButton={hasBackButton} />;
}
