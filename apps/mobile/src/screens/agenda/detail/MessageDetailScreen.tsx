import { Screen } from '../../../components/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { MessageDetailPane } from './MessageDetailPane';

export function MessageDetailScreen({ route }: RootScreenProps<'MessageDetail'>) {
  return (
    <Screen>
      <MessageDetailPane messageId={route.params.messageId} hasBackButton />
    </Screen>
  );
}
