import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));

// The query cache's garbage collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(async () => {
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});
