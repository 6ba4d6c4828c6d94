import { Screen } from '@/components/common/Screen';
import type { RootScreenProps } from '@/navigation/routes';

import { MessageDetailPane } from './MessageDetailPane';

export function MessageDetailScreen({ route, navigation }: RootScreenProps<'MessageDetail'>) {
  return (
    <Screen>
      <MessageDetailPane
        messageId={route.params.messageId}
        hasBackButton
        onWithdrawn={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}
