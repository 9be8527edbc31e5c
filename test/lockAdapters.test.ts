import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pause } from '@/services/scheduler.service';

import {
  button,
  buttons,
  openApp,
  press,
  restartApp,
  sees,
  wait,
} from './support/app';
import { device } from './support/device';
import { failWith, noAnswer, on } from './support/faults';
import { log } from './support/log';
import { enterPin, PIN, setPin } from './support/pin';

const BIOMETRICS = 'Unlock with face or fingerprint';

describe('biometrics', () => {
  const fail = failWith(
    'ERR_MISSING_ACTIVITY',
    'The current activity is no longer available',
  );
  const refuse = (promptError) => ({ recognisesOwner: false, promptError });
  const FAULTS = [
    ['cancelled', refuse('user_cancel')],
    ['locked out', refuse('lockout')],
    ['not allowed', refuse('not_available')],
    ['failing', { beforeSensor: on('prompt', fail) }],
  ];

  beforeEach(async () => {
    await openApp();
    await setPin();
  });

  test.each([...FAULTS, ['silent', { beforeSensor: on('prompt', noAnswer) }]])(
    'a prompt that is %s leaves the Lock to the PIN',
    async (_, fault) => {
      await press('Settings');
      await press(BIOMETRICS, 'switch');
      Object.assign(device, fault);
      await restartApp();
      expect(device.prompts).toHaveLength(2);

      await enterPin(PIN);
      expect(button('Write')).toBeOnTheScreen();
    },
  );

  test.each(FAULTS)(
    'a prompt that is %s leaves the setting off, and says so',
    async (_, fault) => {
      Object.assign(device, fault);
      await press('Settings');
      await press(BIOMETRICS, 'switch');
      expect(
        screen.getByRole('switch', { name: BIOMETRICS }),
      ).not.toBeChecked();
      expect(sees(/stays off|could not be saved/)).toBe(true);
    },
  );

  test('a sensor that cannot be asked is not offered, and the cause is kept', async () => {
    device.beforeSensor = on('level', fail);
    await press('Settings');
    expect(screen.queryByRole('switch', { name: BIOMETRICS })).toBeNull();
    expect(log.join()).toContain('no longer available');
  });

  test('on a new phone, a sensor that cannot be asked does not count as no screen lock', async () => {
    device.keychain.clear();
    device.beforeSensor = on('level', fail);
    await restartApp();
    await press('Continue');
    expect(buttons()).toEqual(['Continue']);
  });
});

describe('the secure store', () => {
  const fail = Platform.select({
    ios: failWith('ERR_KEY_CHAIN', 'User interaction is not allowed.'),
    android: failWith(
      'ERR_KEY_STORE',
      'An error occurred when accessing the keystore: unknown',
    ),
  });
  const FAULTS = [
    ['refused', fail],
    ['never answered', noAnswer],
  ];

  beforeEach(() => openApp());

  test.each(FAULTS)(
    'a read that is %s keeps the journal locked, with a retry',
    async (_, fault) => {
      await setPin();
      device.beforeKeychain = on('read', fault);
      await restartApp();
      await wait(5000);
      expect(sees('Your PIN cannot be checked')).toBe(true);

      device.beforeKeychain = null;
      await press('Try again');
      await enterPin(PIN);
      expect(button('Write')).toBeOnTheScreen();
    },
  );

  test.each(FAULTS)(
    'a read that is %s locks out nobody who has no PIN',
    async (_, fault) => {
      device.beforeKeychain = on('read', fault);
      await restartApp();
      await wait(5000);
      expect(button('Write')).toBeOnTheScreen();
    },
  );

  test.each(FAULTS)(
    'a count of wrong PINs whose write is %s does not keep the owner out',
    async (_, fault) => {
      await setPin();
      await restartApp();
      device.beforeKeychain = on('write', fault);
      for (const pin of ['0000', PIN]) {
        await enterPin(pin);
        await wait(2000);
      }
      expect(button('Write')).toBeOnTheScreen();
    },
  );

  test('a new PIN that is refused says so, and leaves no Lock behind', async () => {
    device.beforeKeychain = on('write', fail);
    await press('Settings');
    await press('Set PIN');
    for (const pin of [PIN, PIN]) await enterPin(pin);
    expect(sees(/could not be stored/)).toBe(true);

    await restartApp();
    expect(button('Write')).toBeOnTheScreen();
  });

  test('a changed PIN that is stored very late is never reported as not stored', async () => {
    await setPin();
    await press('Settings');
    await press('Change PIN');
    device.beforeKeychain = on('write', () => pause(30_000));
    for (const pin of [PIN, '1357', '1357']) await enterPin(pin);
    await wait(29_000);
    expect(sees(/could not be stored|PIN set/)).toBe(false);

    await wait(1000);
    expect(sees('PIN set')).toBe(true);
  });

  test('a PIN that could not be removed is not reported as removed', async () => {
    await setPin();
    await press('Settings');
    await press('Remove PIN');
    device.beforeKeychain = on('delete', fail);
    await enterPin(PIN);
    expect(sees(/could not be removed/)).toBe(true);
  });
});
