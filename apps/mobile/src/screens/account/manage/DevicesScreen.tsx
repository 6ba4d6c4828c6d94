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
import { useIntl } from '@/hooks/common/useIntl';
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
  const { formatMessage } = useIntl();
  const { api } = useAccount();
  const { id, isCurrent, createdAt, lastUsedAt } = device;
  const name =
    device.deviceName ||
    formatMessage({ id: 'account.devices.unnamed', defaultMessage: 'Unnamed device' });
  const signOutDevice = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: formatMessage(
        { id: 'account.devices.confirmTitle', defaultMessage: 'Sign out of {name}?' },
        { name },
      ),
      message: formatMessage({
        id: 'account.devices.confirmMessage',
        defaultMessage:
          'That device will ask for your password when it is next online. No work is lost.',
      }),
      confirmLabel: formatMessage({ id: 'account.signOut.action', defaultMessage: 'Sign out' }),
    });
    if (!isConfirmed) return;
    await unwrap(api.DELETE('/auth/sessions/{id}', { params: { path: { id } } }));
    showToast({
      message: formatMessage(
        { id: 'account.devices.signedOut', defaultMessage: 'Signed out of {name}' },
        { name },
      ),
    });
    await onSignedOut();
  });

  return (
    <ListRow
      title={name}
      subtitle={
        isCurrent
          ? formatMessage({ id: 'account.devices.current', defaultMessage: 'This device' })
          : formatMessage(
              { id: 'account.devices.lastUsed', defaultMessage: 'Last used {date}' },
              { date: formatDate(lastUsedAt, 'shortDate') },
            )
      }
      leading={<IconTile icon="tablet-portrait-outline" tone={isCurrent ? 'success' : 'primary'} />}
      footer={
        <Text variant="caption" color="mutedText">
          {formatMessage(
            { id: 'account.devices.signedIn', defaultMessage: 'Signed in {date}' },
            { date: formatDate(createdAt, 'shortDateAndTime') },
          )}
        </Text>
      }
      trailingAction={
        !isCurrent && (
          <Button
            label={formatMessage({ id: 'account.signOut.action', defaultMessage: 'Sign out' })}
            aria-label={formatMessage(
              { id: 'account.devices.signOutLabel', defaultMessage: 'Sign out of {name}' },
              { name },
            )}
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
  const { formatMessage } = useIntl();
  const { api } = useAccount();
  const {
    data: devices,
    error,
    refetch,
  } = useQuery({ queryKey: ['devices'], queryFn: () => unwrap(api.GET('/auth/sessions')) });
  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'account.devices.title', defaultMessage: 'Signed-in devices' })}
      />
      {error ? (
        <ErrorState
          title={formatMessage({
            id: 'account.devices.loadFailed',
            defaultMessage: 'Your devices did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      ) : (
        <FormScrollView>
          {devices ? (
            <SettingsGroup
              footnote={formatMessage({
                id: 'account.devices.footnote',
                defaultMessage:
                  'Don’t know a device? Change your password: that signs out all the others.',
              })}
            >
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
  action: { marginEnd: spacing.gap },
});
