import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Component tests run without a server, as a phone does without a signal.
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
globalThis.WebSocket = class {
  close() {}
};
