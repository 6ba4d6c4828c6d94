import { debounce, isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './geometry';

const SETTLE_DELAY_MS = 150;

/**
 * `settledSize` follows a single change at once, and a series, such as the drag of a divider, only
 * at its end: each new size renders every PDF page and ink tile again.
 */
export function useSettledSize() {
  const [size, setSize] = useState<Size | null>(null);
  const [settledSize, setSettledSize] = useState<Size | null>(null);
  const [settleSize] = useState(() =>
    debounce(
      (next: Size) => setSettledSize((current) => (isEqual(current, next) ? current : next)),
      SETTLE_DELAY_MS,
      { edges: ['leading', 'trailing'] },
    ),
  );
  useEffect(() => settleSize.cancel, [settleSize]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width <= 0 || height <= 0) return;
    setSize({ width, height });
    settleSize({ width, height });
  }

  return { size, settledSize, handleLayout };
}
