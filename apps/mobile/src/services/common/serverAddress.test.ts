import Constants from 'expo-constants';

import { getDefaultServerUrl, parseServerUrl } from './serverAddress';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it.each([
  ['deskleaf.school.example', 'https://deskleaf.school.example'],
  ['  Deskleaf.School.Example/ ', 'https://deskleaf.school.example'],
  ['HTTP://localhost:3000', 'http://localhost:3000'],
  ['https://school.example/deskleaf/?from=email', 'https://school.example/deskleaf'],
])('parses "%s" as %s', (input, expected) => {
  expect(parseServerUrl(input)).toBe(expected);
});

it.each(['', 'my school', 'ftp://school.example', 'student@school.example'])(
  'rejects "%s"',
  (input) => {
    expect(parseServerUrl(input)).toBeNull();
  },
);

it('defaults to the API port on the Metro host in a development build', () => {
  Constants.expoConfig.hostUri = 'laptop.example:8081';

  expect(getDefaultServerUrl()).toBe('http://laptop.example:3000');
});

it('has no default in a release build without a configured address', () => {
  Constants.expoConfig.hostUri = undefined;

  expect(getDefaultServerUrl()).toBeNull();
});
