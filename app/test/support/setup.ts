import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Component tests run without a server, as a phone does without a signal.
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
globalThis.WebSocket = class {
  close() {}
};

// Cache eviction timers must not keep jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
