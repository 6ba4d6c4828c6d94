import { clamp } from 'react-native-reanimated';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import {
  doRectsIntersect,
  getDistance,
  getPageHeightUnits,
  type Point,
  type Rect,
  type Size,
} from '@/screens/reader/viewport/geometry';

/** In page units, so a note covers the same part of the page on every device. */
export const NOTE_METRICS = {
  fontSize: 270,
  lineHeight: 360,
  padding: 140,
  minWidth: 2400,
  maxWidth: 4400,
};
export const NOTE_COLOR = '#FEF3B8';
const CARD_GAP = 60;

/** Returns the nearest position at which a note still fits on the page. */
export function clampNotePosition({ x, y }: Point, page: Size): Point {
  const minHeight = 2 * (NOTE_METRICS.lineHeight + NOTE_METRICS.padding);
  return {
    x: Math.round(clamp(x, 0, PAGE_WIDTH_UNITS - NOTE_METRICS.minWidth)),
    y: Math.round(clamp(y, 0, Math.max(0, getPageHeightUnits(page) - minHeight))),
  };
}

/** `lineCount` is the number of lines that fit above the page's bottom edge. */
export function getNoteLimits({ x, y }: Point, page: Size) {
  const textHeight = getPageHeightUnits(page) - y - 2 * NOTE_METRICS.padding;
  return {
    maxWidth: Math.min(NOTE_METRICS.maxWidth, PAGE_WIDTH_UNITS - x),
    lineCount: Math.max(1, Math.floor(textHeight / NOTE_METRICS.lineHeight)),
  };
}

function findFreeRect(card: Rect, obstacles: Rect[], page: Size): Rect | undefined {
  const isFree = (rect: Rect) => !obstacles.some((obstacle) => doRectsIntersect(rect, obstacle));
  if (isFree(card)) return card;
  return obstacles
    .flatMap(({ x, y, width, height }) => [
      { ...card, y: y + height + CARD_GAP },
      { ...card, y: y - card.height - CARD_GAP },
      { ...card, x: x + width + CARD_GAP },
      { ...card, x: x - card.width - CARD_GAP },
    ])
    .filter(({ x }) => x >= 0 && x + card.width <= PAGE_WIDTH_UNITS)
    .filter(({ y }) => y >= 0 && y + card.height <= getPageHeightUnits(page))
    .sort((first, second) => getDistance(first, card) - getDistance(second, card))
    .find(isFree);
}

/**
 * Moves each card that a later one covers to the nearest free area of the page, if there is one.
 * `cards` are in drawing order, so the note that was edited or dragged last stays in position.
 */
export function separateCards<Card extends Rect>(cards: Card[], page: Size): Card[] {
  const separatedCards: Card[] = [];
  for (const card of [...cards].reverse()) {
    separatedCards.unshift({ ...card, ...findFreeRect(card, separatedCards, page) });
  }
  return separatedCards;
}
