import 'react-native-gesture-handler/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest lays nothing out, so FlashList is told of a phone-sized list with 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The test renderer has no native tags, and Reanimated warns about a scroll view without one.
ScrollView.prototype.getScrollableNode = () => 1;

// The timeout counts fake time, which background searches use up each time that they yield.
configure({ asyncUtilTimeout: 30_000 });
