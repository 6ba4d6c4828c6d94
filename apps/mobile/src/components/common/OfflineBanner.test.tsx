import { screen } from '@testing-library/react-native';

import { installFakeServer } from '@test/fakeServer';
import { createTestContext, renderWithAccount } from '@test/testAccount';

import { OfflineBanner } from './OfflineBanner';

it('names the server as the cause after a 502', async () => {
  installFakeServer({ 'GET /health': () => new Response('Bad Gateway', { status: 502 }) });
  const context = await createTestContext();
  await context.api.GET('/health');

  renderWithAccount(context, <OfflineBanner consequence="Showing saved homework." />);

  expect(
    screen.getByText('Your school’s server is offline or busy. Showing saved homework.'),
  ).toBeOnTheScreen();
});
