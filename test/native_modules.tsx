// Replaces the native modules under app/platform/, so that a test runs the real wrappers. Import this file first.

jest.mock('@react-native-async-storage/async-storage', () => (
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
));
jest.mock('@react-native-community/datetimepicker', () => require('./native/datetimepicker'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-localization', () => ({getLocales: () => [{languageCode: 'en'}]}));
jest.mock('expo-crypto', () => require('./native/expo_crypto'));
jest.mock('expo-document-picker', () => require('./native/expo_document_picker'));
jest.mock('expo-file-system', () => require('./native/expo_file_system'));
jest.mock('expo-image-manipulator', () => require('./native/expo_image_manipulator'));
jest.mock('expo-local-authentication', () => require('./native/expo_local_authentication'));
jest.mock('expo-notifications', () => require('./native/expo_notifications'));
jest.mock('expo-screen-capture', () => require('./native/expo_screen_capture'));
jest.mock('expo-secure-store', () => require('./native/expo_secure_store'));
jest.mock('expo-sharing', () => require('./native/expo_sharing'));
jest.mock('react-native-vision-camera', () => require('./native/vision_camera'));
jest.mock('react-native-webview', () => require('./native/webview'));

// React Native's own mock of this module lacks the method.
require('react-native').NativeModules.Networking.clearCookies = jest.fn();
