import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ClassroomScreen() {
  return (
    <Screen>
      <TabHeader title="Classroom" />
    </Screen>
  );
}
