import { useState } from 'react';

import { MenuSheet } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { MAX_SCALE, MIN_SCALE } from '@/screens/reader/viewport/geometry';

import { PageControlButton } from './PageControlButton';

const ZOOM_SCALES = [MIN_SCALE, 1.5, 2, 3, MAX_SCALE];

interface ZoomButtonProps {
  scale: number;
  setScale: (scale: number) => void;
}

export function ZoomButton({ scale, setScale }: ZoomButtonProps) {
  const { formatMessage, formatNumber } = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const formatScale = (value: number) => formatNumber(value, { style: 'percent' });
  return (
    <>
      <PageControlButton
        label={formatScale(scale)}
        aria-label={formatMessage(
          { id: 'reader.zoom.label', defaultMessage: 'Zoom, {percentage}' },
          { percentage: formatScale(scale) },
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={formatMessage({ id: 'reader.zoom.title', defaultMessage: 'Zoom' })}
          subtitle={formatMessage({
            id: 'reader.zoom.hint',
            defaultMessage: 'You can also pinch or double-tap the page.',
          })}
          items={ZOOM_SCALES.map((option) => ({
            label: formatScale(option),
            icon: option === MIN_SCALE ? 'scan-outline' : 'search-outline',
            isSelected: formatScale(option) === formatScale(scale),
            onPress: () => setScale(option),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
