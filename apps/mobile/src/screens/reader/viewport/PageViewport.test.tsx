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
    source: { kind: 'pdf', uri: 'file:///worksheet.pdf', pageSizes: PAGE_SIZES },
  });
  const params = { itemType: 'notebook', itemId: 'item' };
  renderWithAccount(account, <ReaderScreen route={{ params }} />);
  const viewport = await screen.findByTestId('page-viewport');
  await act(async () => fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } }));
  return account;
}

async function sendTouch(handlerName, touch) {
  const { handlers } = screen.getByTestId('page-viewport').findByType(GestureDetector)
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

  it('restores the strokes of only the latest eraser drag with one undo', async () => {
    const account = await openPdfWithEraser([200, 400, 800]);
    await dragStylus(800);
    await dragStylus(100, 300, 500);
    await readStrokes(account, 0);

    await act(async () => fireEvent.press(screen.getByLabelText('Undo')));

    expect((await readStrokes(account, 2)).map(({ points }) => points[0])).toEqual([2000, 4000]);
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
