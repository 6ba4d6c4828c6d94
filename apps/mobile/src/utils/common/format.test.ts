import { formatBytes, formatDuration } from './format';

it.each([
  [0, '0 KB'],
  [10, '1 KB'],
  [1.25 * 1024 ** 2, '1.3 MB'],
  [50 * 1024 ** 2, '50 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [6, '0:06'],
  [59.6, '1:00'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
