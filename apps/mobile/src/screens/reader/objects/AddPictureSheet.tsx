import { useState } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { confirmPhotoDiscard } from '@/components/library/photos/confirmPhotoDiscard';
import { CropSheet } from '@/components/library/photos/CropSheet';
import { PhotoSourceButtons } from '@/components/library/photos/PhotoSourceButtons';
import { PickingStatus } from '@/components/library/photos/PickingStatus';
import { usePickedPhotos } from '@/components/library/photos/usePickedPhotos';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import type { Point } from '@/screens/reader/viewport/geometry';
import { assertSizeAllowed, getUsedBytes } from '@/services/library/imports/importLimits';
import type { EditedPhoto } from '@/services/library/imports/photoEdits';
import { encodePhoto } from '@/services/library/imports/photoImport';
import { storeImage } from '@/services/reader/annotations/annotationImages';
import { UserError } from '@/utils/common/userError';
import { getPaperSize } from '@/utils/reader/paperSize';

import { getPictureRect } from './pictureLayout';

interface AddPictureProps {
  pane: PaneContext;
  pageIndex: number;
  /** In page units. The default is the centre of the page. */
  center?: Point;
  onClose: () => void;
}

/** The two sources of a photo, and then the sheet that crops it and adds it to the page. */
export function PictureSources({ pane, pageIndex, center, onClose }: AddPictureProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const picked = usePickedPhotos({ maxCount: 1 });
  const [photo] = picked.photos;
  // Another device can reorder the pages while the camera is open.
  const [pageId] = useState(() => pane.getDocument().pageIds[pageIndex] ?? '');

  async function addPicture(editedPhoto: EditedPhoto): Promise<void> {
    const image = await encodePhoto(account, editedPhoto);
    assertSizeAllowed('handout', image.bytes.length, await getUsedBytes(account));
    const fileKey = await storeImage(account, image.bytes);
    if (picked.signal.aborted) return;
    const { source, pageIds } = pane.getDocument();
    if (source.kind !== 'paper' || !pageIds.includes(pageId)) {
      throw new UserError(
        formatMessage({
          id: 'reader.picture.pageDeleted',
          defaultMessage: 'This page has been deleted.',
        }),
      );
    }
    const rect = getPictureRect(image, getPaperSize(source.pageHeight), center);
    pane.editor.addAnnotations(pageIds.indexOf(pageId), [{ kind: 'picture', fileKey, ...rect }]);
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (await confirmPhotoDiscard(1)) onClose();
  }

  const add = useGuardedMutation({ mutationFn: addPicture });
  return (
    <>
      <PickingStatus picked={picked} />
      <PhotoSourceButtons disabled={picked.isPicking} onSelect={picked.pickPhotos} />
      {photo && (
        <CropSheet
          initialPhoto={photo}
          submitLabel={formatMessage({ id: 'reader.picture.add', defaultMessage: 'Add to page' })}
          isSubmitting={add.isPending}
          error={add.error}
          onSubmit={(editedPhoto) => add.mutate(editedPhoto)}
          onClose={() => void requestClose()}
        />
      )}
    </>
  );
}

export function AddPictureSheet(props: AddPictureProps) {
  const { formatMessage } = useIntl();
  return (
    <Sheet
      title={formatMessage({ id: 'reader.picture.label', defaultMessage: 'Picture' })}
      onClose={props.onClose}
    >
      <PictureSources {...props} />
    </Sheet>
  );
}
