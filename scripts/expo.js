// Expo's CLI, kept off the network when no person is at a terminal. In one, headless
// mode would hide the QR code, and offline mode the sign-in that Expo Go needs on an iPhone.
if (!process.stdout.isTTY) {
  process.env.EXPO_OFFLINE = '1';
  process.env.EXPO_UNSTABLE_HEADLESS = '1';
}

require('expo/bin/cli');
