import './remove-non-hermes-builtins';
import '@/platform/runtime-setup';
import { i18n } from '@lingui/core';
import { configure } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

// Babel inlines this variable, but expo-router is not transformed.
process.env.EXPO_OS = Platform.OS;

// The preset wraps this in a mock function, which would record each of React's many calls.
performance.now = Date.now;

// The preset's mock creates six mock functions per native view, and a scene has hundreds of SVG
// shapes. They need no instance methods, so each is its view name, as on a phone.
jest.mock('react-native/Libraries/ReactNative/requireNativeComponent', () => {
  const presetMock = jest.requireActual('@react-native/jest-preset/jest/mockNativeComponent');
  return {
    __esModule: true,
    default: (name: string) => (name.startsWith('RNSVG') ? name : presetMock.default(name)),
  };
});

// The Lottie player is a native view, which does not exist under Jest.
jest.mock('lottie-react-native', () => 'LottieView');

// On Android, importing the date picker throws unless its native modules are registered.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// With an empty catalog, Lingui shows each message's source text.
i18n.loadAndActivate({ locale: 'en', messages: {} });

configure({ asyncUtilTimeout: 5000 });

// Invitation links and the recovery card contain this origin. No test sends a request to it.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://quests.example.org';
