import { separateCards } from './noteLayout';

const PAGE = { width: 100, height: 100 };
const CARD = { x: 1000, y: 1000, width: 3000, height: 640 };

it('keeps the positions of cards that do not overlap', () => {
  const cards = [CARD, { ...CARD, y: 1640 }];

  expect(separateCards(cards, PAGE)).toEqual(cards);
});

it('moves the earlier of two cards at one position below the later one', () => {
  expect(separateCards([CARD, CARD], PAGE)).toEqual([{ ...CARD, y: 1700 }, CARD]);
});

it('moves cards upwards at the bottom edge of the page', () => {
  const card = { ...CARD, y: 9000 };

  expect(separateCards([card, card, card], PAGE).map(({ y }) => y)).toEqual([7600, 8300, 9000]);
});

it('moves a card sideways when it is as tall as the page', () => {
  const card = { ...CARD, y: 0, height: 9000 };

  expect(separateCards([card, card], PAGE)).toEqual([{ ...card, x: 4060 }, card]);
});
