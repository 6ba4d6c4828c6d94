import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/providers/ThemeProvider';
import { showToast } from '@/stores/common/overlayStore';
import { setToastArea } from '@/stores/common/toastAreaStore';
import { spacing } from '@/theme';

import { ToastBar } from './ToastBar';

it('shows the toast at the top while the keyboard covers the bottom', () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true }));
  showToast({ message: 'The message was not saved' });

  render(<ToastBar isSheetOpen={false} />, { wrapper: ThemeProvider });

  expect(screen.getByTestId('toast-anchor')).toHaveStyle({ top: spacing.sm });
});

it('shows the toast just above the bottom edge of the innermost toast area', () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: false }));
  setToastArea('screen', { x: 0, y: 50, width: 390, height: 750 });
  setToastArea('page', { x: 0, y: 150, width: 390, height: 500 });
  showToast({ message: 'Tap the page to add a note.' });

  render(<ToastBar isSheetOpen={false} />, { wrapper: ThemeProvider });

  expect(screen.getByTestId('toast-anchor')).toHaveStyle({ top: 0, height: 650 - spacing.gap });
});
