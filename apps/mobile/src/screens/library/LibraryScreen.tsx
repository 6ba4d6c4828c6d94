import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function LibraryScreen() {
  return (
    <Screen>
      <TabHeader title="Library" />
    </Screen>
  );
}
