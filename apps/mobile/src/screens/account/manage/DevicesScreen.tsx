import { unwrap, type Schemas } from '@deskleaf/api-client';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { confirmAction, showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/common/dateFormats';

function DeviceRow({
  device,
  onSignedOut,
}: {
  device: Schemas['SignedInDevice'];
  onSignedOut: () => Promise<unknown>;
}) {
  const { api } = useAccount();
  const { id, isCurrent, createdAt, lastUsedAt } = device;
  const name = device.deviceName || 'Unnamed device';
  const signOutDevice = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Sign out of ${name}?`,
      message: 'That device will ask for your password when it is next online. No work is lost.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await unwrap(api.DELETE('/auth/sessions/{id}', { params: { path: { id } } }));
    showToast({ message: `Signed out of ${name}` });
    await onSignedOut();
  });

  return (
    <ListRow
      title={name}
      subtitle={isCurrent ? 'This device' : `Last used ${formatDate(lastUsedAt, 'shortDate')}`}
      leading={<IconTile icon="tablet-portrait-outline" tone={isCurrent ? 'success' : 'primary'} />}
      footer={
        <Text variant="caption" color="mutedText">
          Signed in {formatDate(createdAt, 'shortDateAndTime')}
        </Text>
      }
      trailingAction={
        !isCurrent && (
          <Button
            label="Sign out"
            aria-label={`Sign out of ${name}`}
            variant="link"
            disabled={signOutDevice.isPending}
            style={styles.action}
            onPress={() => signOutDevice.mutate()}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { api } = useAccount();
  const {
    data: devices,
    error,
    refetch,
  } = useQuery({ queryKey: ['devices'], queryFn: () => unwrap(api.GET('/auth/sessions')) });
  return (
    <Screen>
      <StackHeader title="Signed-in devices" />
      {error ? (
        <ErrorState title="Your devices did not load" error={error} onRetry={refetch} />
      ) : (
        <FormScrollView>
          {devices ? (
            <SettingsGroup footnote="Don’t know a device? Change your password: that signs out all the others.">
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} onSignedOut={refetch} />
              ))}
            </SettingsGroup>
          ) : (
            <SkeletonRows rowCount={2} />
          )}
        </FormScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: spacing.gap },
});
