import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { getIntl } from '@/i18n/intl';
import {
  checkServerUrl,
  getDefaultServerUrl,
  parseServerUrl,
} from '@/services/common/serverAddress';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';
import { getUserMessage, UserError } from '@/utils/common/userError';

import { useServerUrl } from './useServerUrl';

async function saveServerAddress(address: string): Promise<void> {
  const { formatMessage } = getIntl();
  const serverUrl = parseServerUrl(address);
  if (!serverUrl)
    throw new UserError(
      formatMessage({
        id: 'account.server.invalid',
        defaultMessage: 'Enter an address like deskleaf.school.example.',
      }),
    );
  if (!(await checkServerUrl(serverUrl))) {
    throw new UserError(
      formatMessage({
        id: 'account.server.unreachable',
        defaultMessage: 'No Deskleaf server answered. Check the address and your connection.',
      }),
    );
  }
  updatePreferences({ serverUrl });
}

export function ServerAddressSheet({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useIntl();
  const [address, setAddress] = useState(useServerUrl() ?? '');
  const isCustomized = usePreferencesStore((state) => state.serverUrl !== null);
  const save = useGuardedMutation({ mutationFn: saveServerAddress, onSuccess: onClose });

  function restoreDefault() {
    updatePreferences({ serverUrl: null });
    onClose();
  }

  return (
    <Sheet
      title={formatMessage({ id: 'account.server.title', defaultMessage: 'School server' })}
      subtitle={formatMessage({
        id: 'account.server.subtitle',
        defaultMessage: 'Your school gives you this address.',
      })}
      onClose={onClose}
    >
      <TextField
        label={formatMessage({ id: 'account.server.address', defaultMessage: 'Server address' })}
        icon="globe-outline"
        placeholder={formatMessage({
          id: 'account.server.placeholder',
          defaultMessage: 'deskleaf.school.example',
        })}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={save.error ? getUserMessage(save.error) : undefined}
        onChangeText={setAddress}
        onSubmitEditing={() => save.mutate(address)}
      />
      <Button
        label={formatMessage({ id: 'common.save', defaultMessage: 'Save' })}
        isLoading={save.isPending}
        onPress={() => save.mutate(address)}
      />
      {isCustomized && getDefaultServerUrl() && (
        <Button
          label={formatMessage({
            id: 'account.server.useDefault',
            defaultMessage: 'Use the default address',
          })}
          variant="link"
          onPress={restoreDefault}
        />
      )}
    </Sheet>
  );
}
