import { waitFor } from '@testing-library/react-native';

import { createPlaybackFocus } from '@/services/media/playbackFocus';
import { createTestContext } from '@test/testAccount';

import { readSentences } from './readSentences';

async function startReading(sentences, focus = createPlaybackFocus()) {
  const context = { ...(await createTestContext()), playback: { focus } };
  const { utterances } = context.adapters.speech;
  const result = readSentences(context, {
    sentences,
    startIndex: 0,
    language: 'it',
    rate: 0.75,
    signal: new AbortController().signal,
    onSentenceStart: jest.fn(),
  });
  await waitFor(() => expect(utterances).toHaveLength(1));
  return { context, utterances, result };
}

it('speaks one sentence at a time in the given language and rate', async () => {
  const { utterances, result } = await startReading(['Piove. ', 'Nome: ____']);

  utterances[0].finish();
  await waitFor(() => expect(utterances).toHaveLength(2));
  utterances[1].finish();

  expect(await result).toBe(true);
  expect(utterances).toMatchObject([
    { text: 'Piove.', language: 'it', rate: 0.75 },
    { text: 'Nome: …' },
  ]);
});

it('takes the playback focus', async () => {
  const focus = createPlaybackFocus();
  const pauseAudio = jest.fn();
  focus.acquire(pauseAudio);

  await startReading(['One.'], focus);

  expect(pauseAudio).toHaveBeenCalled();
});

it.each([
  ['at sign-out', (context) => context.abort()],
  ['when it loses the playback focus', (context) => context.playback.focus.acquire(jest.fn())],
])('stops %s', async (_name, interrupt) => {
  const { context, utterances, result } = await startReading(['One.', 'Two.']);

  interrupt(context);

  expect(await result).toBe(false);
  expect(utterances.map(({ signal }) => signal.aborted)).toEqual([true]);
});
