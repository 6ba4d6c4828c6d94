import { render, screen } from '@testing-library/react-native';

import { NativePdfPageView } from './nativePdf';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('react-native-pdf', () => 'Pdf');

const PAGE = { uri: 'file:///a.pdf', pageIndex: 2, width: 300, height: 400 };
const getPdfProps = () => screen.UNSAFE_getByType('Pdf' as never).props;

it('shows one page, numbered from 1, without spacing or its own zoom', () => {
  render(<NativePdfPageView {...PAGE} />);

  expect(getPdfProps()).toMatchObject({ page: 3, singlePage: true, spacing: 0, maxScale: 1 });
});

it("does not pass on the library's page count and size", () => {
  const onLoad = jest.fn();
  render(<NativePdfPageView {...PAGE} onLoad={onLoad} />);

  getPdfProps().onLoadComplete(1, '/a.pdf', { width: 1, height: 1 });

  expect(onLoad).toHaveBeenCalledWith();
});

it('reports a load error with its pageIndex', () => {
  const onError = jest.fn();
  render(<NativePdfPageView {...PAGE} onError={onError} />);

  getPdfProps().onError(new Error('Load pdf failed'));

  expect(onError.mock.calls[0][0].message).toBe('Loading pageIndex 2 failed');
});

it('keeps its native view when pageIndex changes', () => {
  render(<NativePdfPageView {...PAGE} />);
  const view = screen.UNSAFE_getByType('Pdf' as never);

  screen.rerender(<NativePdfPageView {...PAGE} pageIndex={5} />);

  expect(screen.UNSAFE_getByType('Pdf' as never) === view).toBe(true);
});
