// Stands in for the native modules. SQLite is real: the phone's SQL runs on Node's.

jest.mock('expo-sqlite', () => {
  const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
  return {
    async openDatabaseAsync() {
      const db = new DatabaseSync(':memory:');
      return {
        execAsync: async (sql) => db.exec(sql),
        runAsync: async (sql, parameters) => db.prepare(sql).run(...parameters),
        getAllAsync: async (sql, parameters) => db.prepare(sql).all(...parameters),
        async withTransactionAsync(work) {
          db.exec('begin');
          await work();
          db.exec('commit');
        },
      };
    },
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => process.getBuiltinModule('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The real list draws no rows without a layout.
jest.mock('@legendapp/list/react-native', () => ({ LegendList: require('react-native').FlatList }));
