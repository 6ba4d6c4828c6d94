import { LIMITS } from '@deskleaf/api-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { DOUBLE_TAP_MS, useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import type { PhotoSource } from '@/platform/photos';
import { rotatePhoto, type EditedPhoto } from '@/services/library/imports/photoEdits';
import { importPhotos } from '@/services/library/imports/photoImport';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/common/dateFormats';

import { confirmPhotoDiscard } from './confirmPhotoDiscard';
import { CropSheet } from './CropSheet';
import { PhotoPageRow } from './PhotoPageRow';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PickingStatus } from './PickingStatus';
import { usePickedPhotos } from './usePickedPhotos';

// The PDF is built in memory.
const MAX_PAGE_COUNT = 30;

function swapWithPrevious(photos: EditedPhoto[], index: number): EditedPhoto[] {
  return [
    ...photos.slice(0, index - 1),
    photos[index]!,
    photos[index - 1]!,
    ...photos.slice(index + 1),
  ];
}

interface PhotoHandoutSheetProps {
  source: PhotoSource;
  submitLabel: string;
  /** Replaces the default, which has the date. */
  defaultTitle?: string;
  collectionId?: string | null;
  /** Called before `onClose`. */
  onImported: (item: LibraryItem<'handout'>) => void;
  onClose: () => void;
}

/** Collects photos as pages, and saves them as one handout. */
export function PhotoHandoutSheet(props: PhotoHandoutSheetProps) {
  const { source, submitLabel, collectionId = null, onImported, onClose } = props;
  const { formatMessage } = useIntl();
  const account = useAccount();
  const picked = usePickedPhotos({
    initialSource: source,
    maxCount: MAX_PAGE_COUNT,
    onCancel: onClose,
  });
  const { photos, setPhotos, replacePhoto, signal } = picked;
  const [croppedPhoto, setCroppedPhoto] = useState<EditedPhoto | null>(null);
  const [typedTitle, setTypedTitle] = useState('');
  const [openedAt] = useState(Date.now);
  const defaultTitle =
    props.defaultTitle ??
    formatMessage(
      { id: 'library.photos.defaultTitle', defaultMessage: 'Photo {date}' },
      { date: formatDate(openedAt, 'shortDayAndTime') },
    );
  const save = useGuardedMutation({
    mutationFn: () =>
      importPhotos(account, {
        photos,
        title: typedTitle.trim() || defaultTitle,
        collectionId,
        signal,
      }),
    onSuccess: (item) => {
      if (signal.aborted) return;
      onImported(item);
      onClose();
    },
  });
  // The next row takes the place of a removed one, so a double tap would remove both.
  const removePhoto = useGuardedMutation({
    mutationFn: async (index: number) =>
      setPhotos(photos.filter((photo) => photo !== photos[index])),
    cooldownMs: DOUBLE_TAP_MS,
  });

  async function requestClose(): Promise<void> {
    if (photos.length === 0 || (await confirmPhotoDiscard(photos.length))) onClose();
  }

  const isBusy = picked.isPicking || save.isPending;
  const footer = photos.length > 0 && (
    <>
      <ErrorBanner error={save.error} />
      <Button
        label={submitLabel}
        disabled={picked.isPicking}
        isLoading={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
  return (
    <>
      <Sheet
        title={formatMessage({ id: 'library.photos.title', defaultMessage: 'Photos' })}
        subtitle={formatMessage(
          {
            id: 'library.photos.subtitle',
            defaultMessage: 'Each photo becomes a page, up to {maxCount, number}.',
          },
          { maxCount: MAX_PAGE_COUNT },
        )}
        footer={footer}
        onClose={() => void requestClose()}
      >
        {photos.length > 0 && (
          <View style={styles.rows}>
            {photos.map((photo, index) => (
              <PhotoPageRow
                key={photo.uri}
                photo={photo}
                pageNumber={index + 1}
                disabled={save.isPending}
                onCrop={() => setCroppedPhoto(photo)}
                onRotate={() => replacePhoto(rotatePhoto(photo))}
                onMoveUp={() => setPhotos(swapWithPrevious(photos, index))}
                onRemove={() => removePhoto.mutate(index)}
              />
            ))}
          </View>
        )}
        <PickingStatus picked={picked} />
        <PhotoSourceButtons
          disabled={isBusy || photos.length >= MAX_PAGE_COUNT}
          onSelect={picked.pickPhotos}
        />
        {photos.length > 0 && (
          <TextField
            label={formatMessage({ id: 'library.item.titleLabel', defaultMessage: 'Title' })}
            placeholder={defaultTitle}
            value={typedTitle}
            maxLength={LIMITS.titleMaxLength}
            returnKeyType="done"
            onChangeText={setTypedTitle}
          />
        )}
      </Sheet>
      {croppedPhoto && (
        <CropSheet
          initialPhoto={croppedPhoto}
          submitLabel={formatMessage({ id: 'common.done', defaultMessage: 'Done' })}
          onSubmit={(photo) => {
            replacePhoto(photo);
            setCroppedPhoto(null);
          }}
          onClose={() => setCroppedPhoto(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
