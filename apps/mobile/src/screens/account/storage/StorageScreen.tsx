import { FormScrollView } from '@/components/common/FormScrollView';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useIntl } from '@/hooks/common/useIntl';

import { DeviceStorage } from './DeviceStorage';
import { ServerStorage } from './ServerStorage';

export function StorageScreen() {
  const { formatMessage } = useIntl();
  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'account.storage.title', defaultMessage: 'Storage' })}
      />
      <FormScrollView>
        <ServerStorage />
        <DeviceStorage />
      </FormScrollView>
    </Screen>
  );
}
