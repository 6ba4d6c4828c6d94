import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import type { EditedPhoto } from '@/services/library/imports/photoEdits';
import { createStyles, radii, spacing } from '@/theme';

import { PhotoView } from './PhotoView';

const THUMBNAIL_BOUNDS = { width: 88, height: 88 };

interface PhotoPageRowProps {
  photo: EditedPhoto;
  pageNumber: number;
  disabled: boolean;
  onCrop: () => void;
  onRotate: () => void;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function PhotoPageRow({ photo, pageNumber, disabled, ...actions }: PhotoPageRowProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const values = { pageNumber };
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <PhotoView photo={photo} bounds={THUMBNAIL_BOUNDS} />
      </View>
      <View style={styles.details}>
        <Text variant="bodyStrong">
          {formatMessage(
            { id: 'library.photos.page', defaultMessage: 'Page {pageNumber, number}' },
            values,
          )}
        </Text>
        <View style={styles.buttons}>
          <IconButton
            icon="crop-outline"
            variant="tinted"
            disabled={disabled}
            onPress={actions.onCrop}
            label={formatMessage(
              { id: 'library.photos.cropPage', defaultMessage: 'Crop page {pageNumber, number}' },
              values,
            )}
          />
          <IconButton
            icon="refresh-outline"
            variant="tinted"
            disabled={disabled}
            onPress={actions.onRotate}
            label={formatMessage(
              {
                id: 'library.photos.rotatePage',
                defaultMessage: 'Rotate page {pageNumber, number}',
              },
              values,
            )}
          />
          <IconButton
            icon="arrow-up-outline"
            variant="tinted"
            disabled={disabled || pageNumber === 1}
            onPress={actions.onMoveUp}
            label={formatMessage(
              {
                id: 'library.photos.movePageUp',
                defaultMessage: 'Move page {pageNumber, number} up',
              },
              values,
            )}
          />
          <IconButton
            icon="trash-outline"
            color="error"
            disabled={disabled}
            onPress={actions.onRemove}
            label={formatMessage(
              {
                id: 'library.photos.removePage',
                defaultMessage: 'Remove page {pageNumber, number}',
              },
              values,
            )}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  thumbnail: { ...THUMBNAIL_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
