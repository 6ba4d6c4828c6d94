import { FormScrollView } from '@/components/common/FormScrollView';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';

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
