import { defineMessages } from '@formatjs/intl';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import type { Rect } from '@/screens/reader/viewport/geometry';

import { transformSelection } from './selectionEdits';
import { createMove, createResize, transformRect, type Transform } from './selectionTransform';

/** In page units. */
const MOVE_STEP = 250;
const SCALE_STEP = 1.2;

const LABELS = defineMessages({
  left: { id: 'reader.selection.moveLeft', defaultMessage: 'Move left' },
  up: { id: 'reader.selection.moveUp', defaultMessage: 'Move up' },
  down: { id: 'reader.selection.moveDown', defaultMessage: 'Move down' },
  right: { id: 'reader.selection.moveRight', defaultMessage: 'Move right' },
  smaller: { id: 'reader.selection.smaller', defaultMessage: 'Make smaller' },
  larger: { id: 'reader.selection.larger', defaultMessage: 'Make larger' },
});

const STEPS = [
  { icon: 'arrow-back', label: LABELS.left, shift: { x: -MOVE_STEP, y: 0 } },
  { icon: 'arrow-up', label: LABELS.up, shift: { x: 0, y: -MOVE_STEP } },
  { icon: 'arrow-down', label: LABELS.down, shift: { x: 0, y: MOVE_STEP } },
  { icon: 'arrow-forward', label: LABELS.right, shift: { x: MOVE_STEP, y: 0 } },
  { icon: 'remove', label: LABELS.smaller, scale: 1 / SCALE_STEP },
  { icon: 'add', label: LABELS.larger, scale: SCALE_STEP },
] as const;

interface ArrangeButtonsProps {
  editor: AnnotationEditor;
  /** The selection's bounds and the page's height, in page units. */
  bounds: Rect;
  pageHeight: number;
}

/** Moves and resizes the selection without a drag, and tells a screen reader the result. */
export function ArrangeButtons({ editor, bounds, pageHeight }: ArrangeButtonsProps) {
  const { formatMessage } = useIntl();

  function applyTransform(transform: Transform): void {
    transformSelection(editor, transform);
    const { x, y, width } = transformRect(bounds, transform);
    AccessibilityInfo.announceForAccessibility(
      formatMessage(
        {
          id: 'reader.selection.position',
          defaultMessage:
            '{x, number, percent} from the left, {y, number, percent} from the top, {width, number, percent} wide',
        },
        { x: x / PAGE_WIDTH_UNITS, y: y / pageHeight, width: width / PAGE_WIDTH_UNITS },
      ),
    );
  }

  return STEPS.map((step) => (
    <IconButton
      key={step.icon}
      icon={step.icon}
      label={formatMessage(step.label)}
      onPress={() =>
        applyTransform(
          'shift' in step
            ? createMove(bounds, step.shift, pageHeight)
            : createResize(bounds, step.scale, pageHeight),
        )
      }
    />
  ));
}
