import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteAllDatabases } from './sqlite';

beforeEach(async () => {
  deleteAllDatabases();
  await AsyncStorage.clear();
});
