import { Linking } from 'react-native';

import { device } from '../support/device';

const mockPart = (name) => jest.requireActual('../support/device')[name];

jest.mock('expo-secure-store', () => mockPart('secureStore'));
jest.mock('expo-local-authentication', () => mockPart('localAuthentication'));
jest.mock('expo-screen-capture', () => mockPart('screenCapture'));
jest.mock('expo-location', () => mockPart('location'));
jest.mock('expo-clipboard', () => mockPart('clipboard'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../app.json').expo },
}));

beforeEach(() => {
  device.reset();
  Linking.openURL = jest.fn(async () => undefined);
  Linking.openSettings = jest.fn(async () => undefined);
});
