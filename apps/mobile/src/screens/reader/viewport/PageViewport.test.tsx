import { LIMITS } from '@deskleaf/api-client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';

import { listPageAnnotations } from '@/database/reader/annotationRepository';
import { decodeSamples } from '@/screens/reader/ink/strokeGeometry';
import { ReaderScreen } from '@/screens/reader/ReaderScreen';
import { loadReaderDocument } from '@/services/reader/document/documentLoaders';
import { FakePdfPageView } from '@test/adapters/fakePdf';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

jest.mock('@/services/reader/document/documentLoaders');

// A square page lies at (12, 12) and is 1000 points wide, so one point is 10 page units.
const VIEWPORT = { width: 1024, height: 1024 };
const PAGE_SIZES = Array.from({ length: 10 }, () => ({ width: 500, height: 500 }));
const STYLUS_ID = 0;
const PALM_ID = 1;

async function openPdf() {
  installFakeServer();
  const account = await createTestAccount();
  await addNotebook(account.database, { id: 'item' });
  loadReaderDocument.mockResolvedValue({
    title: 'Worksheet',
    pageCount: PAGE_SIZES.length,
    pageIds: PAGE_SIZES.map((_size, index) => String(index)),
    source: {
      kind: 'pdf',
      path: 'worksheet.pdf',
      uri: 'file:///worksheet.pdf',
      pageSizes: PAGE_SIZES,
    },
  });
  const params = { itemType: 'notebook', itemId: 'item' };
  renderWithAccount(account, <ReaderScreen route={{ params }} />);
  const viewport = await screen.findByTestId('page-viewport');
  await act(async () => fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } }));
  return account;
}

async function sendTouch(handlerName, touch) {
  const { handlers } = screen.getByTestId('page-viewport').findAllByType(GestureDetector)[0]
    .props.gesture;
  const pointerType = touch.id === STYLUS_ID ? PointerType.STYLUS : PointerType.TOUCH;
  await act(async () => handlers[handlerName]({ pointerType, changedTouches: [touch] }));
}

const createTouch = (id, pageX) => ({ id, x: 12 + pageX, y: 112 });

async function moveStylus(samples) {
  await sendTouch('onTouchesMove', { ...samples.at(-1), samples });
}

async function readStrokes({ database }, strokeCount) {
  const listAnnotations = () => listPageAnnotations(database, 'item', '0');
  await waitFor(async () => expect(await listAnnotations()).toHaveLength(strokeCount));
  return (await listAnnotations()).map(({ content }) => content);
}

async function readSamples(account) {
  const [{ points }] = await readStrokes(account, 1);
  return decodeSamples(points);
}

const selectTool = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

async function dragStylus(...pageXs) {
  await sendTouch('onTouchesDown', createTouch(STYLUS_ID, pageXs[0]));
  for (const pageX of pageXs.slice(1)) await moveStylus([createTouch(STYLUS_ID, pageX)]);
  await sendTouch('onTouchesUp', createTouch(STYLUS_ID, pageXs.at(-1)));
}

const turnPage = () => act(async () => fireEvent.press(screen.getByLabelText('Next page')));
const listPdfViews = () => screen.UNSAFE_getAllByType(FakePdfPageView);

describe('shapes', () => {
  const PAUSE_MS = 750;
  const WAVY_LINE = [100, 200, 300, 400].map((x, index) => ({ x, y: 112 + 4 * (index % 2) }));
  const LETTER_L = [100, 120, 140].map((y, index) => ({ x: 100 + (index % 2), y }));

  async function drawPath([first, ...rest]) {
    await sendTouch('onTouchesDown', { id: STYLUS_ID, ...first });
    await moveStylus(rest.map((point) => ({ id: STYLUS_ID, ...point })));
  }
  const holdStylus = () => act(() => new Promise((resolve) => setTimeout(resolve, PAUSE_MS)));
  const liftStylus = () => sendTouch('onTouchesUp', createTouch(STYLUS_ID, 0));
  const listYs = async (account) => (await readSamples(account)).map(({ y }) => y);

  it('stores a straight line when the stylus rests before it lifts', async () => {
    const account = await openPdf();
    await drawPath(WAVY_LINE);

    await holdStylus();
    await liftStylus();

    expect(new Set(await listYs(account))).toEqual(new Set([1000]));
  });

  it('stores the samples when the stylus lifts at once', async () => {
    const account = await openPdf();
    await drawPath(WAVY_LINE);

    await liftStylus();

    expect(await listYs(account)).toEqual([1000, 1040, 1000, 1040]);
  });

  it('stores the samples when the stylus moves on after a pause', async () => {
    const account = await openPdf();
    await drawPath(WAVY_LINE);
    await holdStylus();

    await moveStylus([{ id: STYLUS_ID, x: 400, y: 212 }]);
    await liftStylus();

    expect(await listYs(account)).toEqual([1000, 1040, 1000, 1040, 2000]);
  });

  it('stores the samples of a letter when the stylus rests before it lifts', async () => {
    const account = await openPdf();
    await drawPath(LETTER_L);

    await holdStylus();
    await liftStylus();

    expect(await listYs(account)).toEqual([880, 1080, 1280]);
  });
});

describe('ruler', () => {
  async function showRuler() {
    await selectTool('Other tools');
    await act(async () => fireEvent.press(screen.getByText('Show ruler')));
  }
  const runAction = (actionName) =>
    fireEvent(screen.getByLabelText('Ruler'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

  it('guides a stroke along the edge to which a screen reader moved it', async () => {
    const account = await openPdf();
    await showRuler();
    runAction('moveUp');

    // The top edge is at 512 - 20 - 42 points, and the pen is 38 page units wide.
    await sendTouch('onTouchesDown', { id: STYLUS_ID, x: 312, y: 440 });
    await moveStylus([{ id: STYLUS_ID, x: 612, y: 400 }]);
    await sendTouch('onTouchesUp', { id: STYLUS_ID, x: 612, y: 400 });

    expect(await readSamples(account)).toMatchObject([
      { x: 3000, y: 4361 },
      { x: 6000, y: 4361 },
    ]);
  });

  it('does not guide a stroke that starts away from it', async () => {
    const account = await openPdf();
    await showRuler();

    await dragStylus(300, 600);

    expect(await readSamples(account)).toMatchObject([{ y: 1000 }, { y: 1000 }]);
  });

  it('shows the angle to which a screen reader rotated it', async () => {
    await openPdf();
    await showRuler();

    runAction('decrement');

    expect(screen.getByText('175°')).toBeTruthy();
  });
});

describe('stroke input', () => {
  it('stores every sample of a move event, each with its pressure', async () => {
    const account = await openPdf();
    await sendTouch('onTouchesDown', createTouch(STYLUS_ID, 100));

    await moveStylus([
      { ...createTouch(STYLUS_ID, 110), pressure: 0.2 },
      { ...createTouch(STYLUS_ID, 120), pressure: 0.2 },
      { ...createTouch(STYLUS_ID, 130), pressure: 0.7 },
    ]);
    await sendTouch('onTouchesUp', createTouch(STYLUS_ID, 130));

    expect(await readSamples(account)).toMatchObject([
      { x: 1000, pressure: 20 },
      { x: 1100, pressure: 20 },
      { x: 1200, pressure: 20 },
      { x: 1300, pressure: 40 },
    ]);
  });

  it("continues the stylus's stroke after the system cancels a palm", async () => {
    const account = await openPdf();
    await sendTouch('onTouchesDown', createTouch(STYLUS_ID, 100));
    await sendTouch('onTouchesDown', createTouch(PALM_ID, 500));

    await sendTouch('onTouchesCancelled', createTouch(PALM_ID, 500));
    await sendTouch('onTouchesMove', createTouch(STYLUS_ID, 200));
    await sendTouch('onTouchesUp', createTouch(STYLUS_ID, 200));

    expect(await readSamples(account)).toMatchObject([{ x: 1000 }, { x: 2000 }]);
  });

  it('stores a stroke whose stylus the system cancels', async () => {
    const account = await openPdf();
    await sendTouch('onTouchesDown', createTouch(STYLUS_ID, 100));

    await sendTouch('onTouchesCancelled', createTouch(STYLUS_ID, 100));

    expect(await readSamples(account)).toMatchObject([{ x: 1000 }]);
  });

  it('splits a very long stroke into connected strokes that fit a sync record', async () => {
    const account = await openPdf();
    await sendTouch('onTouchesDown', createTouch(STYLUS_ID, 100));

    await moveStylus(
      Array.from({ length: 5001 }, (_, index) => createTouch(STYLUS_ID, index % 2 ? 100 : 900)),
    );
    await moveStylus([createTouch(STYLUS_ID, 950)]);
    await sendTouch('onTouchesUp', createTouch(STYLUS_ID, 950));

    const [first, second] = await readStrokes(account, 2);
    expect(JSON.stringify(first).length).toBeLessThan(LIMITS.syncRecordMaxBytes / 2);
    expect(decodeSamples(second.points)).toMatchObject([{ x: 9000 }, { x: 9500 }]);
  });
});

describe('tool handlers', () => {
  async function openPdfWithEraser(dotXs) {
    const account = await openPdf();
    for (const pageX of dotXs) await dragStylus(pageX);
    await readStrokes(account, dotXs.length);
    await selectTool('Eraser');
    return account;
  }

  it('ends a drag with the tool that started it', async () => {
    const account = await openPdf();
    await sendTouch('onTouchesDown', createTouch(STYLUS_ID, 100));

    await selectTool('Eraser');
    await moveStylus([createTouch(STYLUS_ID, 200)]);
    await sendTouch('onTouchesUp', createTouch(STYLUS_ID, 200));

    expect(await readSamples(account)).toMatchObject([{ x: 1000 }, { x: 2000 }]);
  });

  it('erases the strokes between the samples of consecutive move events', async () => {
    const account = await openPdfWithEraser([200, 400, 800]);

    await dragStylus(100, 300, 500);

    expect(await readSamples(account)).toMatchObject([{ x: 8000 }]);
  });

  async function eraseMiddleOfLine(toolSettings) {
    const account = await openPdf();
    await act(async () => account.toolSettings.setState(toolSettings));
    await dragStylus(100, 900);
    await readStrokes(account, 1);
    await selectTool('Eraser');
    await dragStylus(500);
    return account;
  }

  it('erases only the touched part of a stroke by default', async () => {
    const account = await eraseMiddleOfLine({});

    expect(await readStrokes(account, 2)).toHaveLength(2);
  });

  it('erases the whole stroke when that option is on', async () => {
    const account = await eraseMiddleOfLine({ eraserMode: 'stroke' });

    expect(await readStrokes(account, 0)).toEqual([]);
  });

  it('restores the strokes of only the latest eraser drag with one undo', async () => {
    const account = await openPdfWithEraser([200, 400, 800]);
    await dragStylus(800);
    await dragStylus(100, 300, 500);
    await readStrokes(account, 0);

    await act(async () => fireEvent.press(screen.getByLabelText('Undo')));

    expect((await readStrokes(account, 2)).map(({ points }) => points[0])).toEqual([2000, 4000]);
  });
});

describe('lasso', () => {
  async function pressControl(name, role = 'button') {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
  }

  /** Draws a line from x 1000 to x 3000, and selects it without a pointer. */
  async function selectLine() {
    const account = await openPdf();
    await dragStylus(100, 300);
    await readStrokes(account, 1);
    await pressControl(/^Other tools/);
    await pressControl('Lasso', 'radio');
    await pressControl('Select');
    await pressControl('Writing, line 1');
    return account;
  }

  async function expectLine(account, startX, endX) {
    await account.annotationWriter.flush();
    const samples = await readSamples(account);
    expect(samples[0].x).toBeCloseTo(startX, -2);
    expect(samples.at(-1).x).toBeCloseTo(endX, -2);
  }

  it('moves the selection with buttons alone', async () => {
    const account = await selectLine();

    await pressControl('Move or resize');
    await pressControl('Move right');

    await expectLine(account, 1250, 3250);
  });

  it('resizes the selection by its handle', async () => {
    const account = await selectLine();

    await dragStylus(312, 512);

    await expectLine(account, 1000, 5000);
  });
});

describe('targets', () => {
  async function tapWithFinger(pageX) {
    await sendTouch('onTouchesDown', createTouch(PALM_ID, pageX));
    await sendTouch('onTouchesUp', createTouch(PALM_ID, pageX));
  }

  it('opens a note with a finger tap while the stylus has the pen', async () => {
    await openPdf();
    await selectTool('Text note');
    await tapWithFinger(100);
    fireEvent.changeText(screen.getByLabelText('Note text'), 'Check this');
    await act(async () => fireEvent.press(screen.getByText('Done')));
    await selectTool('Pen');
    await dragStylus(700, 800);

    await tapWithFinger(150);

    expect(screen.getByLabelText('Note text').props.value).toBe('Check this');
  });
});

describe('PDF views', () => {
  it('gives one view the new page at a page turn, and neither mounts nor reorders any', async () => {
    await openPdf();
    await turnPage();
    const views = listPdfViews();

    await turnPage();

    expect(listPdfViews().map((view) => views.indexOf(view))).toEqual([0, 1, 2]);
    expect(listPdfViews().map(({ props }) => props.pageIndex)).toEqual([3, 1, 2]);
  });

  it('does not carry a load failure over to the page that reuses the view', async () => {
    await openPdf();
    act(() => listPdfViews()[0].props.onError(new Error('Loading pageIndex 0 failed')));

    await turnPage();
    await turnPage();

    expect(listPdfViews().map(({ props }) => props.pageIndex)).toEqual([3, 1, 2]);
  });
});
