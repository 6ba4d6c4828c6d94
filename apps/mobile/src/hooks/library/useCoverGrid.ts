import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useLayout } from '@/hooks/common/useLayout';
import { breakpoints, spacing } from '@/theme';

const COLUMN_COUNTS = [
  { minWindowWidth: 1200, columnCount: 8 },
  { minWindowWidth: 900, columnCount: 7 },
  { minWindowWidth: 700, columnCount: 6 },
  { minWindowWidth: 500, columnCount: 4 },
];

const LARGE_TEXT_COLUMN_RATIO = 0.6;

export function getColumnCount(windowWidth: number): number {
  return COLUMN_COUNTS.find((step) => windowWidth >= step.minWindowWidth)?.columnCount ?? 3;
}

/** Media tiles are wide enough for a video to play in them. */
export function getMediaColumnCount(windowWidth: number): number {
  if (windowWidth < breakpoints.medium) return 1;
  return windowWidth < breakpoints.wide ? 2 : 3;
}

export interface CoverGrid {
  columnCount: number;
  gap: number;
  /** 0 until the container has been measured. */
  coverWidth: number;
}

/** Sizes covers for the view that gets `onLayout`, inside the screen's horizontal padding. */
export function useCoverGrid(countColumns = getColumnCount) {
  const { windowWidth, isCompact, hasLargeText, screenPadding } = useLayout();
  const [containerWidth, setContainerWidth] = useState(0);
  const columnCount = Math.ceil(
    countColumns(windowWidth) * (hasLargeText ? LARGE_TEXT_COLUMN_RATIO : 1),
  );
  const gap = isCompact ? spacing.gap : spacing.md;
  const coversWidth = containerWidth - 2 * screenPadding - (columnCount - 1) * gap;
  const grid: CoverGrid = { columnCount, gap, coverWidth: Math.max(0, coversWidth / columnCount) };

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0, which would unmount its covers.
    if (layout.width > 0) setContainerWidth(layout.width);
  }

  return { grid, onLayout };
}
