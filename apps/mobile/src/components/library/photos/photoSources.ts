import { defineMessage } from '@formatjs/intl';

import type { MenuItem } from '@/components/common/MenuSheet';
import { getIntl } from '@/i18n/intl';
import type { PhotoSource } from '@/platform/photos';

const PHOTO_SOURCES = [
  {
    source: 'camera',
    icon: 'camera-outline',
    label: defineMessage({ id: 'library.photos.take', defaultMessage: 'Take photo' }),
  },
  {
    source: 'gallery',
    icon: 'images-outline',
    label: defineMessage({ id: 'library.photos.choose', defaultMessage: 'Choose photo' }),
  },
] as const;

/** Returns "Take photo" and "Choose photo" as the props of a menu item, a button or a chip. */
export function listPhotoActions(onSelect: (source: PhotoSource) => void) {
  return PHOTO_SOURCES.map(({ source, icon, label }) => ({
    icon,
    label: getIntl().formatMessage(label),
    onPress: () => onSelect(source),
  })) satisfies MenuItem[];
}
