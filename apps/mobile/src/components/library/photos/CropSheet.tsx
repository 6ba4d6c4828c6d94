import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { useIntl } from '@/hooks/common/useIntl';
import { rotatePhoto, type EditedPhoto } from '@/services/library/imports/photoEdits';

import { CropEditor } from './CropEditor';

interface CropSheetProps {
  initialPhoto: EditedPhoto;
  submitLabel: string;
  isSubmitting?: boolean;
  error?: unknown;
  onSubmit: (photo: EditedPhoto) => void;
  onClose: () => void;
}

export function CropSheet({ initialPhoto, submitLabel, ...props }: CropSheetProps) {
  const { formatMessage } = useIntl();
  const [photo, setPhoto] = useState(initialPhoto);
  const footer = (
    <>
      <ErrorBanner error={props.error} />
      <ButtonRow>
        <Button
          label={formatMessage({ id: 'library.photos.rotate', defaultMessage: 'Rotate' })}
          icon="refresh-outline"
          variant="tinted"
          onPress={() => setPhoto(rotatePhoto)}
        />
        <Button
          label={submitLabel}
          isLoading={props.isSubmitting}
          onPress={() => props.onSubmit(photo)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      hasOwnList
      title={formatMessage({ id: 'library.photos.cropTitle', defaultMessage: 'Crop and rotate' })}
      footer={footer}
      onClose={props.onClose}
    >
      <CropEditor
        photo={photo}
        updateCrop={(update) => setPhoto((current) => ({ ...current, crop: update(current.crop) }))}
      />
    </Sheet>
  );
}
