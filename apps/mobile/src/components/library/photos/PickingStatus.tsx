import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { useIntl } from '@/hooks/common/useIntl';
import { isPermissionError } from '@/platform/permissions';
import { useTheme } from '@/theme';

import type { PickedPhotos } from './usePickedPhotos';

/** Shows that photos are being read, or why some were not. */
export function PickingStatus({ picked }: { picked: PickedPhotos }) {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  const { isPicking, error, unreadableCount } = picked;
  if (isPicking) {
    const label = formatMessage({ id: 'common.loading', defaultMessage: 'Loading' });
    return <ActivityIndicator aria-label={label} color={colors.primary} />;
  }
  if (isPermissionError(error)) {
    return (
      <PermissionBanner
        message={formatMessage({
          id: 'library.photos.permission',
          defaultMessage:
            'Deskleaf needs the camera to take a photo. Allow it in Settings, or choose a photo that you already have.',
        })}
      />
    );
  }
  if (unreadableCount === 0) return <ErrorBanner error={error} />;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={formatMessage(
        {
          id: 'library.photos.unreadable',
          defaultMessage:
            '{unreadableCount, plural, one {# photo} other {# photos}} cannot be opened on this device.',
        },
        { unreadableCount },
      )}
    />
  );
}
