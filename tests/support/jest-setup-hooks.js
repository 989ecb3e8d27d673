const { configure } = require('@testing-library/react-native');

const { setLocale } = require('@/locales/locale');

const { installAppState } = require('./app-state');
const { resetClock } = require('./clock');

// Real time, which includes transforming lazily loaded modules when Jest's cache is empty.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Responses arrive from real sockets, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  installAppState();
  resetClock();
  setLocale({ language: 'en', languageTag: 'en-GB' });
});
