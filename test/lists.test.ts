import { act, screen } from '@testing-library/react-native';

import { buttons, openApp, type } from './support/app';
import { anEntry } from './support/fixtures';

test('a row’s layout that arrives after a search has shortened the list does no harm', async () => {
  await openApp({
    url: '/journal',
    entries: ['Rain', 'Frost', 'A heron'].map((title) => anEntry({ title })),
  });
  const [lastRow] = screen.root.findAll(
    ({ props }) => props.index === 2 && props.onLayout,
  );
  const { onLayout } = lastRow.props;

  await type('Search', 'heron');
  await act(async () =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } }),
  );

  expect(buttons(/^(Rain|Frost|A heron)/)).toEqual([
    expect.stringContaining('heron'),
  ]);
});
