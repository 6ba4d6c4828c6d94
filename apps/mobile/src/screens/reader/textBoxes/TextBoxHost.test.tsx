import { act, render, screen, waitFor } from '@testing-library/react-native';
import { use } from 'react';
import { AppState, Dimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/providers/ThemeProvider';
import { createAnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { spacing } from '@/theme';

import { TextBoxHost, TextBoxInputRefContext } from './TextBoxHost';
import { createBoxAtPoint } from './textBoxLayout';
import { createTextBoxSession } from './textBoxSession';

jest.mock('@/hooks/common/useBackButton');

const KEYBOARD_HEIGHT = 300;
const INPUT_HEIGHT = 20;
const BOX = createBoxAtPoint(
  { x: 0, y: 0 },
  { width: 1, height: 1 },
  { fontSize: 200, color: '#000000' },
);

function Input() {
  return <View ref={use(TextBoxInputRefContext)} testID="input" />;
}

function renderOpenBox() {
  const annotationWriter = { saveChange: jest.fn() };
  const textBoxes = createTextBoxSession(createAnnotationEditor({ annotationWriter }, 'item'));
  const pane = { textBoxes };
  const renderHost = (pageIndex) => (
    <TextBoxHost pane={pane} pageIndex={pageIndex} tool="text">
      <Input />
    </TextBoxHost>
  );
  render(renderHost(0), { wrapper: ThemeProvider });
  act(() => textBoxes.openDraft(0, BOX));
  act(() => textBoxes.updateDraft({ text: 'Paris' }));
  return {
    turnPage: () => screen.rerender(renderHost(1)),
    listSaved: () => annotationWriter.saveChange.mock.calls.flatMap(([, { added }]) => added),
  };
}

it('moves a box at the bottom of the window above the keyboard', async () => {
  const windowHeight = Dimensions.get('window').height;
  const keyboard = { isVisible: true, height: KEYBOARD_HEIGHT };
  jest.mocked(useKeyboardState).mockImplementation((select) => select(keyboard));
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (callback) {
    const height = this.props.testID === 'input' ? INPUT_HEIGHT : windowHeight;
    callback(0, windowHeight - height, 100, height);
  });

  renderOpenBox();

  const transform = [{ translateY: -KEYBOARD_HEIGHT - spacing.sm }];
  await waitFor(() => expect(screen.getByTestId('page-layers')).toHaveStyle({ transform }));
});

it('saves the typed text at a page turn', () => {
  const { turnPage, listSaved } = renderOpenBox();

  turnPage();

  expect(listSaved()).toMatchObject([{ pageId: '0', content: { text: 'Paris' } }]);
});

it('saves the typed text when the app leaves the foreground', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const { listSaved } = renderOpenBox();

  act(() => addListener.mock.lastCall[1]('background'));

  expect(listSaved()).toMatchObject([{ content: { text: 'Paris' } }]);
});
