import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function DeskScreen() {
  return (
    <Screen>
      <TabHeader title="Desk" />
    </Screen>
  );
}
