import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeWebSocket } from '../fakeWebSocket';
import { deleteAllDatabases } from './sqlite';

beforeEach(async () => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  deleteAllDatabases();
  await AsyncStorage.clear();
});
