import { useLayout } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/navigation/routes';

/** Opens a thread from any screen: beside the thread list in a wide window, else on its own. */
export function useOpenThread() {
  const navigation = useRootNavigation();
  const { isWide } = useLayout();
  return (threadId: string) => {
    if (isWide) navigation.popTo('Tabs', { screen: 'Classroom', params: { threadId } });
    else navigation.navigate('Thread', { threadId });
  };
}
