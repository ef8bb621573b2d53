import 'react-native-gesture-handler/jestSetup';
import './hermes_globals';

import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import {setUpTests} from 'react-native-reanimated';

jest.mock('react-native-worklets', () => ({
    ...require('react-native-worklets/src/mock'),
    createSynchronizable: (value) => ({getBlocking: () => value, setBlocking: (newValue) => (value = newValue)}),
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('expo-font', () => ({isLoaded: () => true}));

// Jest has no layout engine, so FlashList gets a phone-sized viewport and rows of a fixed height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({x: 0, y: 0, width: 390, height: 844}),
    measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 844}),
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 72}),
}));

setUpTests();
configure({asyncUtilTimeout: 10_000});

// The library's own cleanup first yields to the event loop, where running animations update state outside `act`.
afterEach(cleanupAsync);

// Two library warnings that every screen test would print: a deprecation, and the absence of native views.
const IGNORED_WARNING = /^(InteractionManager has been deprecated|Couldn't find the scrollable node handle)/;
const printWarning = console.warn;
console.warn = (...parts) => IGNORED_WARNING.test(parts[0]) || printWarning(...parts);
