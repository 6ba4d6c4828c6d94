import { expect, test } from '@playwright/test';

import { parseDevFlags } from '../dev/stack/flags';

test('the development stack binds to loopback by default', () => {
  expect(parseDevFlags([])).toMatchObject({ apiHost: '127.0.0.1', expoHostFlag: '--localhost' });
});

test('--lan binds the development stack to the network', () => {
  expect(parseDevFlags(['--lan'])).toMatchObject({ apiHost: '0.0.0.0', expoHostFlag: '--lan' });
});
