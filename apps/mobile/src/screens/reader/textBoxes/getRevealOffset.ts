import { spacing } from '@/theme';

export interface VerticalSpan {
  top: number;
  bottom: number;
}

/**
 * Returns the smallest vertical offset that moves `box` into `visible`. Of a box that is too tall
 * it shows the end, where typing continues.
 */
export function getRevealOffset(box: VerticalSpan, visible: VerticalSpan): number {
  const topOffset = Math.max(0, visible.top + spacing.sm - box.top);
  return Math.min(topOffset, visible.bottom - spacing.sm - box.bottom);
}
