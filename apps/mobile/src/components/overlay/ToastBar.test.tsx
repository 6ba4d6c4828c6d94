import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ThemeProvider } from '../../providers/ThemeProvider';
import { showToast } from '../../stores/overlayStore';
import { spacing } from '../../theme';
import { ToastBar } from './ToastBar';

it('shows the toast at the top while the keyboard covers the bottom', () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true }));
  showToast({ message: 'The message was not saved' });

  render(<ToastBar isSheetOpen={false} />, { wrapper: ThemeProvider });

  expect(screen.getByTestId('toast-anchor')).toHaveStyle({ top: spacing.sm });
});
