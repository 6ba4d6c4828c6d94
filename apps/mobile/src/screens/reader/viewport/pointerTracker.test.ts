import {
  createPointerTracker,
  endGesture,
  trackPointerDown,
  trackPointerMove,
  trackPointerUp,
} from './pointerTracker';

const STYLUS = { isStylus: true, canDraw: true };
const DRAWING_FINGER = { isStylus: false, canDraw: true };
const FINGER = { isStylus: false, canDraw: false };

function createRecorder() {
  const tracker = createPointerTracker();
  const actions = [];
  const toInput = (id, x, timeMs) => ({ pointers: [{ id, x, y: 0 }], timeMs });
  return {
    actions,
    listTypes: () => actions.map(({ type }) => type),
    press: (kind, ...input) =>
      actions.push(...trackPointerDown(tracker, { ...toInput(...input), ...kind })),
    move: (...input) => actions.push(...trackPointerMove(tracker, toInput(...input))),
    lift: (id, timeMs) => actions.push(...trackPointerUp(tracker, toInput(id, 0, timeMs))),
    cancel: (timeMs) => actions.push(...endGesture(tracker, timeMs)),
  };
}

it('discards the stroke of a finger that turns out to start a pinch', () => {
  const { press, move, listTypes } = createRecorder();

  press(DRAWING_FINGER, 0, 100, 0);
  press(DRAWING_FINGER, 1, 200, 50);
  move(1, 300, 100);

  expect(listTypes()).toEqual(['startDrag', 'cancelDrag', 'pinch']);
});

it('does not confirm a finger stroke while a pinch can still follow', () => {
  const { press, move, actions } = createRecorder();

  press(DRAWING_FINGER, 0, 100, 0);
  move(0, 150, 50);
  move(0, 200, 300);

  expect(actions.slice(1).map(({ isConfirmed }) => isConfirmed)).toEqual([false, true]);
});

it('keeps a long finger stroke when a second finger lands', () => {
  const { press, move, lift, listTypes } = createRecorder();

  press(DRAWING_FINGER, 0, 100, 0);
  move(0, 200, 500);
  press(DRAWING_FINGER, 1, 400, 600);
  lift(0, 700);

  expect(listTypes()).toEqual(['startDrag', 'moveDrag', 'endDrag']);
});

it('ignores a palm during a stylus stroke', () => {
  const { press, move, lift, listTypes } = createRecorder();

  press(STYLUS, 0, 100, 0);
  press(FINGER, 1, 400, 10);
  move(1, 450, 20);
  lift(1, 30);

  expect(listTypes()).toEqual(['startDrag']);
});

it('lets a stylus replace the stroke that a palm started', () => {
  const { press, listTypes } = createRecorder();

  press(DRAWING_FINGER, 0, 400, 0);
  press(STYLUS, 1, 100, 900);

  expect(listTypes()).toEqual(['startDrag', 'cancelDrag', 'startDrag']);
});

it('cancels the swipe of a palm that landed before the stylus', () => {
  const { press, move, listTypes } = createRecorder();

  press(FINGER, 0, 400, 0);
  move(0, 200, 100);
  press(STYLUS, 1, 100, 200);

  expect(listTypes()).toEqual(['pan', 'cancelSwipe', 'startDrag']);
});

it('ignores a palm that keeps resting between two stylus strokes', () => {
  const { press, move, lift, actions, listTypes } = createRecorder();
  press(FINGER, 0, 400, 0);
  press(STYLUS, 1, 100, 200);
  lift(1, 300);
  actions.length = 0;

  move(0, 200, 400);
  press(STYLUS, 1, 120, 500);
  lift(0, 550);
  lift(1, 600);

  expect(listTypes()).toEqual(['startDrag', 'endDrag']);
});

it('keeps a stylus stroke that the system cancels', () => {
  const { press, cancel, listTypes } = createRecorder();

  press(STYLUS, 0, 100, 0);
  cancel(10);

  expect(listTypes()).toEqual(['startDrag', 'endDrag']);
});

it('pans with two fingers that keep their distance', () => {
  const { press, move, listTypes } = createRecorder();

  press(FINGER, 0, 100, 0);
  press(FINGER, 1, 200, 10);
  move(0, 110, 20);
  move(1, 210, 20);

  expect(listTypes()).toEqual(['pan', 'pan']);
});

it.each([
  [200, 'doubleTap'],
  [900, 'tap'],
])('treats a second tap after %d ms as a %s', (timeMs, expectedType) => {
  const { press, lift, listTypes } = createRecorder();

  press(FINGER, 0, 100, 0);
  lift(0, 50);
  press(FINGER, 0, 105, timeMs);
  lift(0, timeMs + 50);

  expect(listTypes()).toEqual(['tap', expectedType]);
});

it('keeps a pan vertical when it drifts sideways later', () => {
  const tracker = createPointerTracker();
  const toInput = (x, y) => ({ pointers: [{ id: 0, x, y }], timeMs: 0 });
  trackPointerDown(tracker, { ...toInput(0, 0), ...FINGER });
  trackPointerMove(tracker, toInput(5, 40));

  expect(trackPointerMove(tracker, toInput(300, 50))).toMatchObject([{ isVertical: true }]);
});

describe('targets', () => {
  const NOTE = { id: 'note', isControl: false, isDraggable: true };
  const MARKER = { id: 'marker', isControl: true, isDraggable: false };

  it.each([
    ['a navigating finger on a note', { ...FINGER, target: NOTE }, ['pressTarget']],
    ['a stylus on a note', { ...STYLUS, target: NOTE }, ['startDrag', 'endDrag']],
    [
      'a stylus on a marker',
      { ...STYLUS, target: MARKER },
      ['startDrag', 'cancelDrag', 'pressTarget'],
    ],
  ])('routes the tap of %s', (_, kind, expectedTypes) => {
    const { press, lift, listTypes } = createRecorder();

    press(kind, 0, 100, 0);
    lift(0, 50);

    expect(listTypes()).toEqual(expectedTypes);
  });

  it.each([
    ['pans with a swipe that starts on a note', { ...FINGER, target: NOTE }, 50, ['pan']],
    ['drags a note that is held first', { ...FINGER, target: NOTE }, 500, ['dropTarget']],
    [
      'draws a stroke that starts on a marker',
      { ...STYLUS, target: MARKER },
      500,
      ['startDrag', 'moveDrag', 'endDrag'],
    ],
  ])('%s', (_, kind, moveTimeMs, expectedTypes) => {
    const { press, move, lift, listTypes } = createRecorder();

    press(kind, 0, 100, 0);
    move(0, 200, moveTimeMs);
    lift(0, 600);

    expect(listTypes()).toEqual(expectedTypes);
  });

  it('zooms with a slow pinch that starts on a note', () => {
    const { press, move, lift, listTypes } = createRecorder();

    press({ ...FINGER, target: NOTE }, 0, 100, 0);
    press(FINGER, 1, 200, 50);
    move(0, 0, 600);
    lift(1, 700);
    lift(0, 700);

    expect(listTypes()).toEqual(['pinch']);
  });

  it('does not move a note whose drag the system cancels', () => {
    const { press, move, cancel, listTypes } = createRecorder();

    press({ ...FINGER, target: NOTE }, 0, 100, 0);
    move(0, 200, 500);
    cancel(600);

    expect(listTypes()).toEqual([]);
  });
});
