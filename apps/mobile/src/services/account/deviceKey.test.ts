import { createTestAdapters } from '@test/createTestAdapters';

import { getDeviceKey } from './deviceKey';

const SERVER_URL = 'https://school.example';

it('returns the same key at each sign-in', async () => {
  const { secureStore } = createTestAdapters();

  const firstKey = await getDeviceKey(secureStore, SERVER_URL);

  expect(await getDeviceKey(secureStore, SERVER_URL)).toBe(firstKey);
});

it('returns another key for another server', async () => {
  const { secureStore } = createTestAdapters();

  const firstKey = await getDeviceKey(secureStore, SERVER_URL);

  expect(await getDeviceKey(secureStore, 'https://other.example')).not.toBe(firstKey);
});

it('returns another key on another device', async () => {
  const firstKey = await getDeviceKey(createTestAdapters().secureStore, SERVER_URL);

  expect(await getDeviceKey(createTestAdapters().secureStore, SERVER_URL)).not.toBe(firstKey);
});
