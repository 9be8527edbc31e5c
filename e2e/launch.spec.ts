import {
  button,
  expect,
  expectAccessible,
  openApp,
  PHONE,
  tab,
  TABLET,
  test,
} from './support/app';

test('the tabs lie along the bottom of a phone and become a rail when it unfolds', async ({
  page,
}) => {
  await openApp(page);
  await expect(button(page, 'Write')).toBeVisible();
  await expectAccessible(page);
  expect((await tab(page, 'Home').boundingBox()).y).toBeGreaterThan(
    PHONE.height - 80,
  );

  await page.setViewportSize(TABLET);
  await expect
    .poll(() => tab(page, 'Journal').boundingBox())
    .toMatchObject({ x: 0, width: 80 });
});
