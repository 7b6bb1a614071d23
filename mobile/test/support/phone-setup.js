// Under Jest these libraries have no native half, so they run on test doubles.
import './seed-properties';

import Ionicons from '@expo/vector-icons/Ionicons';
import { beforeAll, jest } from '@jest/globals';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList draws only the rows that fit, and nothing has a size under Jest. Its own jestSetup
// does the same as this, but in 2.0.2 it also replaces the list with an export that is gone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

beforeAll(() => Ionicons.loadFont());
