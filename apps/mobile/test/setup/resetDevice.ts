import AsyncStorage from '@react-native-async-storage/async-storage';

import { setLocale } from '@/i18n/intl';
import { FakeWebSocket } from '@test/fakeWebSocket';
import { deleteAllDatabases } from './sqlite';

beforeEach(async () => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  deleteAllDatabases();
  setLocale({ language: 'en', locale: 'en-GB' });
  await AsyncStorage.clear();
});
