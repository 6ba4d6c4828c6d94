import { defineMessages } from '@formatjs/intl';

import { MenuSheet } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import type { Shape } from '@/screens/reader/shapes/shape';

const SHAPE_LABELS = defineMessages({
  line: { id: 'reader.shape.line', defaultMessage: 'Line' },
  arrow: { id: 'reader.shape.arrow', defaultMessage: 'Arrow' },
  circle: { id: 'reader.shape.circle', defaultMessage: 'Circle' },
  ellipse: { id: 'reader.shape.ellipse', defaultMessage: 'Ellipse' },
  triangle: { id: 'reader.shape.triangle', defaultMessage: 'Triangle' },
  rectangle: { id: 'reader.shape.rectangle', defaultMessage: 'Rectangle' },
});
const SHAPE_KINDS = Object.keys(SHAPE_LABELS) as Shape['kind'][];

interface ShapeSheetProps {
  onSelect: (kind: Shape['kind']) => void;
  onClose: () => void;
}

export function ShapeSheet({ onSelect, onClose }: ShapeSheetProps) {
  const { formatMessage } = useIntl();
  return (
    <MenuSheet
      title={formatMessage({ id: 'reader.shape.add', defaultMessage: 'Add a shape' })}
      items={SHAPE_KINDS.map((kind) => ({
        label: formatMessage(SHAPE_LABELS[kind]),
        icon: `shape-${kind}`,
        onPress: () => onSelect(kind),
      }))}
      onClose={onClose}
    />
  );
}
