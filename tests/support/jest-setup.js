require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

// FlashList's setup mocks the layout measurements, which is needed, and FlashList, which is not.
jest.dontMock('@shopify/flash-list');

// The preset's mock of the native module returns no UUID.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Otherwise `waitFor` fast-forwards the test clock while it waits for a real socket.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

// Beside Node's Buffer, @exodus/bytes takes Expo's TextDecoder for a complete, native one.
globalThis.TextDecoder = require('node:util').TextDecoder;
