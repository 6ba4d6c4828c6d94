import { getIntl } from '@/i18n/intl';
import { confirmAction } from '@/stores/common/overlayStore';

export function confirmPhotoDiscard(photoCount: number): Promise<boolean> {
  const { formatMessage } = getIntl();
  return confirmAction({
    title: formatMessage(
      {
        id: 'library.photos.discardTitle',
        defaultMessage:
          '{photoCount, plural, one {Discard this photo?} other {Discard these photos?}}',
      },
      { photoCount },
    ),
    message: formatMessage({
      id: 'library.photos.discardMessage',
      defaultMessage: 'Nothing has been saved in Deskleaf yet.',
    }),
    confirmLabel: formatMessage({ id: 'common.discard', defaultMessage: 'Discard' }),
    isDestructive: true,
  });
}
