import { useEffect } from 'react';
import { Linking } from 'react-native';

import { areRemindersEnabled, saveRemindersEnabled } from '@/database/homework/reminderRepository';
import { reminderSettings } from '@/database/schema/reminders';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useIsForeground } from '@/hooks/common/useIsForeground';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { showToast } from '@/stores/common/overlayStore';

/** The student's choice combined with the device's permission, which turning them on requests. */
export function useReminders() {
  const { formatMessage } = useIntl();
  const { database, adapters } = useAccount();
  const isForeground = useIsForeground();
  const { data, refetch } = useLocalQuery({
    queryKey: ['reminders'],
    tables: [reminderSettings],
    read: async (queryable) => ({
      isEnabled: await areRemindersEnabled(queryable),
      permission: await adapters.notifications.getPermission(),
    }),
    gcTime: 0,
  });
  // The permission can change in the system's settings.
  useEffect(() => {
    if (isForeground) void refetch();
  }, [isForeground, refetch]);

  const setEnabled = useAction(async (isEnabled: boolean) => {
    const permission = isEnabled ? await adapters.notifications.requestPermission() : null;
    // While the permission can be requested again, staying enabled would offer reminders again.
    await saveRemindersEnabled(database, isEnabled && permission !== 'undetermined');
    if (permission !== 'denied') return;
    showToast({
      message: formatMessage({
        id: 'homework.reminders.permissionDenied',
        defaultMessage: 'Allow notifications for Deskleaf to get reminders.',
      }),
      action: {
        label: formatMessage({ id: 'common.openSettings', defaultMessage: 'Open settings' }),
        onPress: () => Linking.openSettings(),
      },
    });
  });
  return {
    isOn: !!data?.isEnabled && data.permission === 'granted',
    shouldOffer: !!data?.isEnabled && data.permission === 'undetermined',
    setEnabled: setEnabled.mutate,
  };
}
