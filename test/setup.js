/* global jest */
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics');

// On Android the picker requires its native modules as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

// Only Metro compiles theme.css, so its variables have no values under Jest.
jest.mock('uniwind', () => ({ ...jest.requireActual('uniwind'), useCSSVariable: () => '#808080' }));

// @gorhom/bottom-sheet repeats these warnings for every sheet that it renders under Jest.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(values[0]))) printWarning(...values);
};
