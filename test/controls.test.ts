import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Switch } from 'react-native';

import { openApp, press, wait } from './support/app';

test.each(['Home', 'Patterns', 'Calendar'])(
  'a tap on %s scrolls it to the top only when it is already open',
  async (name) => {
    const { scrollTo } = ScrollView.prototype;
    await openApp({ url: '/journal' });
    scrollTo.mockClear();
    await press(name, 'tab');
    expect(scrollTo).not.toHaveBeenCalled();
    await press(name, 'tab');
    expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: true }]]);
  },
);

test('a row holds the platform’s switch, and either one turns it', async () => {
  const row = () => screen.getByRole('switch', { name: /^Daily reminder/ });
  await openApp({ url: '/settings' });
  fireEvent(row().findByType(Switch), 'valueChange', true);
  await wait();
  expect(row()).toBeChecked();

  await press(/^Daily reminder/, 'switch');
  expect(row().findByType(Switch).props.value).toBe(false);
});
