import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { rotateSize } from '@/platform/photos';
import type { EditedPhoto } from '@/services/library/imports/photoEdits';

export interface Size {
  width: number;
  height: number;
}

/** Returns the sizes of the whole rotated photo and of its crop, when the crop fits in `bounds`. */
export function fitPhoto(photo: EditedPhoto, bounds: Size) {
  const { left, top, right, bottom } = photo.crop;
  const rotated = rotateSize(photo, photo.rotation);
  const cropWidth = rotated.width * (right - left);
  const cropHeight = rotated.height * (bottom - top);
  const scale = Math.min(bounds.width / cropWidth, bounds.height / cropHeight);
  return {
    fullSize: { width: rotated.width * scale, height: rotated.height * scale },
    cropSize: { width: cropWidth * scale, height: cropHeight * scale },
  };
}

/** Shows the photo with its edits, as large as fits in `bounds`. */
export function PhotoView({ photo, bounds }: { photo: EditedPhoto; bounds: Size }) {
  const { uri, rotation, crop } = photo;
  const { fullSize, cropSize } = fitPhoto(photo, bounds);
  const imageSize = rotateSize(fullSize, rotation);
  const imageLayout = {
    ...imageSize,
    left: (fullSize.width - imageSize.width) / 2 - crop.left * fullSize.width,
    top: (fullSize.height - imageSize.height) / 2 - crop.top * fullSize.height,
    transform: [{ rotate: `${rotation}deg` }],
  };
  return (
    <View aria-hidden style={[styles.frame, cropSize]}>
      <Image
        source={{ uri }}
        contentFit="fill"
        cachePolicy="none"
        accessibilityLabel=""
        style={[styles.image, imageLayout]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' },
});
