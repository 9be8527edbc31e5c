import { notifications } from '../support/notifications';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/notifications').expoNotifications,
);

beforeEach(() => notifications.reset());
