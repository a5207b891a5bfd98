/* global jest */
// The mocks that these libraries ship for their native halves.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// These ship none, and cannot be imported without their native halves.
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion() {}
    render = () => this.props.children;
  }
  const Marker = (props) => createElement('Marker', props);
  return { __esModule: true, default: MapView, Marker, UrlTile: () => null };
});

// It mocks expo-linking, which must happen before the router is imported.
require('expo-router/testing-library');
