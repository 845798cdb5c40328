/* eslint-disable @typescript-eslint/no-require-imports -- mock factories are hoisted above imports */
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';

import { resetScheduler } from './backgroundTasks';
import { resetSystem } from './notifications';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return { getItem: (key) => secrets.get(key) ?? null, setItem: (key, value) => secrets.set(key, value) };
});
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-task-manager', () => require('./backgroundTasks'));
jest.mock('expo-background-task', () => require('./backgroundTasks'));
// Parts are tested apart from navigation, which the browser tests cover.
jest.mock('expo-router', () => ({
  router: Object.fromEntries(
    ['push', 'navigate', 'replace', 'back', 'dismissTo', 'canGoBack', 'setParams'].map((name) => [name, jest.fn()]),
  ),
  useIsFocused: jest.fn(() => true),
  useLocalSearchParams: jest.fn(() => ({})),
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

// NativeWind reads this for every element, and the getter would go through Jest's resolver each time.
Object.defineProperty(require('react-native'), 'Platform', { value: require('react-native').Platform });
// React records a stack for every element that it makes, and Jest would have each be a hundred calls deep.
Error.stackTraceLimit = 10;

notifyManager.setNotifyFunction((notify) => act(() => void notify()));
// Collection timers would keep Jest waiting for five minutes.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  resetSystem();
  resetScheduler();
  jest.clearAllMocks();
  jest.useRealTimers();
});
