import { FormScrollView } from '@/components/FormScrollView';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { DeviceStorage } from './DeviceStorage';
import { ServerStorage } from './ServerStorage';

export function StorageScreen() {
  return (
    <Screen>
      <StackHeader title="Storage" />
      <FormScrollView>
        <ServerStorage />
        <DeviceStorage />
      </FormScrollView>
    </Screen>
  );
}
