import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIntl } from '@/hooks/common/useIntl';
import type { Crop } from '@/platform/photos';
import { FULL_CROP, moveCropEdge, type EditedPhoto } from '@/services/library/imports/photoEdits';
import { createStyles, MIN_TOUCH_SIZE, radii } from '@/theme';

import { fitPhoto, PhotoView, type Size } from './PhotoView';

const ADJUSTMENT_STEP = 0.05;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const EDGE_LABELS = defineMessages({
  left: { id: 'library.photos.leftEdge', defaultMessage: 'Left edge' },
  top: { id: 'library.photos.topEdge', defaultMessage: 'Top edge' },
  right: { id: 'library.photos.rightEdge', defaultMessage: 'Right edge' },
  bottom: { id: 'library.photos.bottomEdge', defaultMessage: 'Bottom edge' },
});

/** The edges that a handle moves. */
interface HandleEdges {
  xEdge?: 'left' | 'right';
  yEdge?: 'top' | 'bottom';
}

// The corners come last, so they stay on top in a small crop.
const HANDLES: HandleEdges[] = [
  { yEdge: 'top' },
  { xEdge: 'left' },
  { xEdge: 'right' },
  { yEdge: 'bottom' },
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];

type UpdateCrop = (update: (crop: Crop) => Crop) => void;

interface CropHandleProps extends HandleEdges {
  crop: Crop;
  size: Size;
  updateCrop: UpdateCrop;
}

/** A screen reader adjusts the four edges, and skips the corners. */
function CropHandle({ xEdge, yEdge, crop, size, updateCrop }: CropHandleProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const moveEdge = (edge: keyof Crop, offset: number) =>
    updateCrop((current) => moveCropEdge(current, edge, offset));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      if (xEdge) moveEdge(xEdge, changeX / size.width);
      if (yEdge) moveEdge(yEdge, changeY / size.height);
    });
  const position = {
    left: size.width * (xEdge ? crop[xEdge] : (crop.left + crop.right) / 2),
    top: size.height * (yEdge ? crop[yEdge] : (crop.top + crop.bottom) / 2),
  };
  const edge = xEdge && yEdge ? undefined : (xEdge ?? yEdge);
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={[styles.handle, position]}
        {...(edge && {
          accessible: true,
          role: 'slider',
          'aria-label': formatMessage(EDGE_LABELS[edge]),
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': Math.round(crop[edge] * 100),
          accessibilityActions: ADJUSTMENT_ACTIONS,
          onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
            moveEdge(edge, actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP),
        })}
      >
        <View style={[styles.knob, edge && styles.edgeKnob]} />
      </View>
    </GestureDetector>
  );
}

/** Fills the free height with the whole photo and a frame whose edges and corners can be dragged. */
export function CropEditor({ photo, updateCrop }: { photo: EditedPhoto; updateCrop: UpdateCrop }) {
  const styles = useStyles();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const { crop } = photo;
  // Android delivers no touch outside a parent, so the stage includes the handles' overhang.
  const bounds = {
    width: Math.max(1, area.width - MIN_TOUCH_SIZE),
    height: Math.max(1, area.height - MIN_TOUCH_SIZE),
  };
  const wholePhoto = { ...photo, crop: FULL_CROP };
  const size = fitPhoto(wholePhoto, bounds).fullSize;
  const insets = {
    left: size.width * crop.left,
    top: size.height * crop.top,
    right: size.width * (1 - crop.right),
    bottom: size.height * (1 - crop.bottom),
  };
  const shadeWidths = {
    borderLeftWidth: insets.left,
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
  };
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={styles.stage}>
        <View>
          <PhotoView photo={wholePhoto} bounds={bounds} />
          <View style={[styles.shade, shadeWidths]} />
          <View style={[styles.frame, insets]} />
        </View>
        {HANDLES.map((edges, index) => (
          <CropHandle key={index} {...edges} crop={crop} size={size} updateCrop={updateCrop} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  stage: { position: 'absolute', padding: MIN_TOUCH_SIZE / 2 },
  shade: { position: 'absolute', inset: 0, borderColor: 'rgba(17, 24, 39, 0.6)' },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colors.primary },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: '#FFFFFF',
  },
  edgeKnob: { width: 14, height: 14 },
}));
