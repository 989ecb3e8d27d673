const { configure } = require('@testing-library/react-native');

const { setLocale } = require('@/locales/locale');

// Requests go over real sockets, and the app's longest deadline is 10 s.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => setLocale({ language: 'en', languageTag: 'en-GB' }));
