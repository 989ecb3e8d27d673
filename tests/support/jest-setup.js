require('@shopify/flash-list/jestSetup');

// The setup above mocks the layout measurements, which is needed, and FlashList, which is not.
jest.dontMock('@shopify/flash-list');

Object.assign(globalThis, globalThis.nodeNetworkGlobals);
