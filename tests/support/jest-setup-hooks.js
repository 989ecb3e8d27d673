const { configure } = require('@testing-library/react-native');

const { setLocale } = require('@/locales/locale');

const { installAppState } = require('./app-state');

// Requests go over real sockets, and the app's longest deadline is 10 s.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Responses arrive from real sockets, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  installAppState();
  setLocale({ language: 'en', languageTag: 'en-GB' });
});

afterEach(() => jest.useRealTimers());
