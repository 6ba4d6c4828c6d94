import { NetworkError } from '@deskleaf/api-client';

import { installFakeServer } from '@test/fakeServer';
import { createTestSession } from '@test/testAccount';

import { deleteAccount } from './session';

it("does not accept a captive portal's empty 200 as a deletion", async () => {
  const portalResponse = new Response('', { headers: { 'Content-Length': '0' } });
  installFakeServer({ 'POST /account/deletion': () => portalResponse }).sendsApiVersion = false;

  const deletion = deleteAccount(createTestSession(), 'test-password');

  await expect(deletion).rejects.toThrow(NetworkError);
});
