import {
  createCredentials,
  expect,
  fillSignUpForm,
  getButton,
  openApp,
  selectTab,
  test,
} from '../support';

test('a new adult maker lands in the World at level 1 with an empty Workshop', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Start making').tap();
  await fillSignUpForm(page, createCredentials());
  await getButton(page, 'Create account').tap();

  await expect(
    page.getByRole('tab', { name: 'World', selected: true }),
  ).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible();
  await expect(page.getByText('Level 1', { exact: true })).toBeVisible();

  await selectTab(page, 'Workshop');
  await expect(
    page.getByRole('heading', { name: 'Make your first design' }),
  ).toBeVisible();
  await expect(page.getByTestId('design-card')).toHaveCount(0);
});
