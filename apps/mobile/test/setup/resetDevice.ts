import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native/pure';

import { setLocale } from '@/i18n/intl';
import { FakeWebSocket } from '@test/fakeWebSocket';
import { deleteAllDatabases } from './sqlite';

// On a busy machine, a few SQLite transactions can exceed the default timeout of one second.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  deleteAllDatabases();
  setLocale({ language: 'en', locale: 'en-GB' });
  await AsyncStorage.clear();
});
