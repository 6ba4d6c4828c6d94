import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AgendaScreen() {
  return (
    <Screen>
      <TabHeader title="Agenda" />
    </Screen>
  );
}
