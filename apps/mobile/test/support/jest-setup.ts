import './remove-non-hermes-builtins';
import '@/platform/runtime-setup';
import { i18n } from '@lingui/core';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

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
