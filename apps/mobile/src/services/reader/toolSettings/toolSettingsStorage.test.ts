import { waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/testAccount';

import { loadToolSettings } from './toolSettingsStorage';

async function createContextWithStylus() {
  const context = await createTestContext();
  (await loadToolSettings(context)).setState({ hasSeenStylus: true });
  const path = `${context.directoryPath}/tool-settings.json`;
  await waitFor(async () => expect(await context.adapters.files.getSize(path)).toBeGreaterThan(0));
  return { context, path };
}

it('restores the settings of the same account', async () => {
  const { context } = await createContextWithStylus();

  const settings = await loadToolSettings(context);

  expect(settings.getState().hasSeenStylus).toBe(true);
});

it('gives another account on the device the defaults', async () => {
  const { context } = await createContextWithStylus();

  const settings = await loadToolSettings(await createTestContext({ adapters: context.adapters }));

  expect(settings.getState().hasSeenStylus).toBe(false);
});

it('uses the defaults when the file is truncated', async () => {
  const { context, path } = await createContextWithStylus();
  await context.adapters.files.write(path, '{"hasSeenSty');

  const settings = await loadToolSettings(context);

  expect(settings.getState().hasSeenStylus).toBe(false);
});
