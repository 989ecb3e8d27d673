const { configure } = require('@testing-library/react-native');
const { Dimensions } = require('react-native');

const { setLocale } = require('@/locales/locale');

const { installAppState } = require('./app-state');
const { resetClock } = require('./clock');

// The preset's own window has a font scale of 2.
const PHONE_SIZE = { width: 390, height: 800, scale: 2, fontScale: 1 };

// Real time, which includes transforming lazily loaded modules when Jest's cache is empty.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Responses arrive from real sockets, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  installAppState();
  resetClock();
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  setLocale({ language: 'en', languageTag: 'en-GB' });
});
