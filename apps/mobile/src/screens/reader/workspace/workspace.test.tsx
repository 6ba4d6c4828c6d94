import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { saveReadingPosition } from '@/database/reader/readingPositionRepository';
import { ReaderScreen } from '@/screens/reader/ReaderScreen';
import { createAttachmentScenario } from '@test/attachmentScenario';
import { createAttachment } from '@test/fakeMessageServer';
import { addNotebook } from '@test/libraryFixtures';
import { renderWithAccount } from '@test/testAccount';

const MATHS = { itemType: 'notebook', itemId: 'maths' };
const PHONE_WIDTH = 390;
const WIDE_WIDTH = 1180;

function setWindowWidth(width) {
  const size = { width, height: 820, scale: 1, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

async function createScenario(width) {
  setWindowWidth(width);
  const scenario = await createAttachmentScenario();
  await addNotebook(scenario.account.database, { id: 'maths', title: 'Maths' });
  await addNotebook(scenario.account.database, { id: 'history', title: 'History' });
  return scenario;
}

async function openReader(account, params) {
  renderWithAccount(account, <ReaderScreen route={{ params }} />);
  await screen.findByTestId('page-viewport');
}

async function openBeside(title) {
  fireEvent.press(screen.getByLabelText('Open beside'));
  fireEvent.press(await screen.findByText(title));
  await screen.findByRole('heading', { name: title });
}

describe('in a wide window', () => {
  it('moves the divider with a screen reader action, up to two thirds', async () => {
    await openReader((await createScenario(WIDE_WIDTH)).account, MATHS);
    await openBeside('History');
    const getDivider = () => screen.getByLabelText('Width of the first item');

    for (let index = 0; index < 5; index += 1) {
      fireEvent(getDivider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }

    expect(getDivider()).toHaveAccessibilityValue({ now: 67 });
  });

  it('activates the other pane from the menu', async () => {
    await openReader((await createScenario(WIDE_WIDTH)).account, MATHS);
    await openBeside('History');

    fireEvent.press(screen.getByLabelText('Side by side'));
    fireEvent.press(screen.getByText('Switch to “Maths”'));

    expect(screen.getByRole('heading', { name: 'Maths' })).toBeOnTheScreen();
  });

  it.each(['first', 'second'])('closes a removed attachment in the %s pane', async (position) => {
    const { account, openAttachment, removeMessage } = await createScenario(WIDE_WIDTH);
    const { message, attachment } = await openAttachment(createAttachment({ title: 'Rivers' }));
    const isFirst = position === 'first';
    await openReader(account, isFirst ? { itemType: 'attachment', itemId: attachment.id } : MATHS);
    await openBeside(isFirst ? 'Maths' : 'Rivers');

    removeMessage(message);
    await act(() => account.classroomSync.catchUp());

    await screen.findByText(/^An attachment is no longer available/);
    expect(screen.getByTestId('reader-pane')).toHaveProp('aria-label', 'Maths');
  });
});

describe('on a phone', () => {
  it('keeps the tool options open through a rotation', async () => {
    await openReader((await createScenario(PHONE_WIDTH)).account, MATHS);
    fireEvent.press(screen.getByLabelText('Colour and thickness'));

    setWindowWidth(844);

    expect(screen.getByLabelText('Thickness')).toBeOnTheScreen();
  });

  it('selects a secondary tool under Other tools', async () => {
    await openReader((await createScenario(PHONE_WIDTH)).account, MATHS);

    fireEvent.press(screen.getByLabelText('Other tools'));
    fireEvent.press(screen.getByRole('radio', { name: /Lasso/ }));

    expect(screen.getByLabelText('Other tools, Lasso')).toBeOnTheScreen();
  });

  it('offers no switch before a second item was opened', async () => {
    await openReader((await createScenario(PHONE_WIDTH)).account, MATHS);
    await screen.findByText(/^1 \//);

    expect(screen.queryByLabelText(/^Switch to/)).toBeNull();
  });

  it('switches to the item that was opened last, at its page', async () => {
    const { account } = await createScenario(PHONE_WIDTH);
    await saveReadingPosition(account.database, 'history', '2');
    await openReader(account, MATHS);

    fireEvent.press(await screen.findByLabelText('Switch to “History”'));

    expect(await within(screen.getByTestId('reader-pane')).findByText(/^3 \//)).toBeOnTheScreen();
    expect(screen.getByLabelText('Switch to “Maths”')).toBeOnTheScreen();
  });
});
