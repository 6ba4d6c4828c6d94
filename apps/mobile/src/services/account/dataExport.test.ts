import { createErrorResponse, installFakeServer } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { downloadDataExport } from './dataExport';

it("rejects with the server's message when the export limit is reached", async () => {
  const rejectRequest = () => createErrorResponse(429, 'rate_limited', 'Try again in 15 minutes.');
  installFakeServer({
    'GET /library': () => ({ usedBytes: 0, handouts: [], media: [] }),
    'GET /account/export': rejectRequest,
    'GET /account/export/availability': rejectRequest,
  });
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  const download = downloadDataExport(await createTestContext(), options);

  await expect(download).rejects.toThrow('Try again in 15 minutes.');
});
