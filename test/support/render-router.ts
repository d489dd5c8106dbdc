export { renderRouter } from 'expo-router/testing-library';

// The import above installs Reanimated's mock, which lacks functions that the app uses. Unlike
// `unmock`, `dontMock` is not hoisted above that import.
jest.dontMock('react-native-reanimated');
