import { Linking, StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';

/** Explains why a denied permission is needed, and leads to where it can be granted. */
export function PermissionBanner({ message }: { message: string }) {
  const { formatMessage } = useIntl();
  const openSettings = useAction(() => Linking.openSettings());
  return (
    <View style={styles.container}>
      <Banner tone="warning" icon="lock-closed-outline" message={message} />
      <Button
        label={formatMessage({ id: 'common.openSettings', defaultMessage: 'Open settings' })}
        icon="settings-outline"
        variant="tinted"
        onPress={() => openSettings.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
