import { useState } from 'react';

import { useIntl } from '@/hooks/common/useIntl';

import { PageControlButton } from './PageControlButton';
import { ZoomSheet, type ZoomControlProps } from './ZoomSheet';

/** Shows the zoom, and opens the choice of fit mode and zoom. */
export function ZoomButton(props: ZoomControlProps) {
  const { formatMessage, formatNumber } = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const percentage = formatNumber(props.scale, { style: 'percent' });
  return (
    <>
      <PageControlButton
        label={percentage}
        aria-label={formatMessage(
          { id: 'reader.zoom.label', defaultMessage: 'Zoom, {percentage}' },
          { percentage },
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ZoomSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
