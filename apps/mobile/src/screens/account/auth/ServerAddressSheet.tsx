import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import {
  checkServerUrl,
  getDefaultServerUrl,
  parseServerUrl,
} from '@/services/common/serverAddress';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';
import { getUserMessage, UserError } from '@/utils/common/userError';

import { useServerUrl } from './useServerUrl';

async function saveServerAddress(address: string): Promise<void> {
  const serverUrl = parseServerUrl(address);
  if (!serverUrl) throw new UserError('Enter an address like deskleaf.school.example.');
  if (!(await checkServerUrl(serverUrl))) {
    throw new UserError('No Deskleaf server answered. Check the address and your connection.');
  }
  updatePreferences({ serverUrl });
}

export function ServerAddressSheet({ onClose }: { onClose: () => void }) {
  const [address, setAddress] = useState(useServerUrl() ?? '');
  const isCustomized = usePreferencesStore((state) => state.serverUrl !== null);
  const save = useGuardedMutation({ mutationFn: saveServerAddress, onSuccess: onClose });

  function restoreDefault() {
    updatePreferences({ serverUrl: null });
    onClose();
  }

  return (
    <Sheet title="School server" subtitle="Your school gives you this address." onClose={onClose}>
      <TextField
        label="Server address"
        icon="globe-outline"
        placeholder="deskleaf.school.example"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={save.error ? getUserMessage(save.error) : undefined}
        onChangeText={setAddress}
        onSubmitEditing={() => save.mutate(address)}
      />
      <Button label="Save" isLoading={save.isPending} onPress={() => save.mutate(address)} />
      {isCustomized && getDefaultServerUrl() && (
        <Button label="Use the default address" variant="link" onPress={restoreDefault} />
      )}
    </Sheet>
  );
}
