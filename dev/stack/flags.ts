import { parseArgs } from 'node:util';

/** Parses the flags of `npm run dev`. The test logins are public, so only `--lan` leaves loopback. */
export function parseDevFlags(commandLine: string[]) {
  const { values } = parseArgs({
    args: commandLine,
    options: {
      'no-phone': { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  return {
    hasPhone: !values['no-phone'],
    shouldReset: values.reset,
    isExposed: values.lan,
    apiHost: values.lan ? '0.0.0.0' : '127.0.0.1',
    expoHostFlag: values.lan ? '--lan' : '--localhost',
  };
}
