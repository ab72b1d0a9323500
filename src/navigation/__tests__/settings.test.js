import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { renderWithNavigation } from '../../../dev/fakes/renderWithNavigation';
import { renderWithProviders } from '../../../dev/fakes/renderWithProviders';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { TextScaleProvider } from '../../components/TextScaleProvider';
import { AddEmailScreen } from '../../screens/AddEmailScreen';
import { ChangePasswordScreen } from '../../screens/ChangePasswordScreen';
import { AccountScreen } from '../../screens/AccountScreen';
import { TextSizeSetting } from '../../screens/AccountScreen/components/TextSizeSetting';

const CLASS_ACCOUNT = {
  accountType: 'class',
  email: null,
  loginCode: 'MAKER234',
  isMinor: true,
};

const renderSettings = options =>
  renderWithNavigation({
    screens: {
      Account: AccountScreen,
      AddEmail: AddEmailScreen,
      ChangePassword: ChangePasswordScreen,
    },
    ...options,
  });
const pressControl = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));
const fillField = (label, value) =>
  fireEvent.changeText(screen.getByLabelText(label), value);

test('a new display name shows at once', async () => {
  await renderSettings();

  pressControl('Change my name');
  fireEvent.changeText(screen.getByDisplayValue('Robin'), 'Wren');
  pressControl('Save name');

  expect(await screen.findByText('Wren')).toBeOnTheScreen();
});

test('a password change returns to the settings', async () => {
  const { navigation } = await renderSettings();

  pressControl('Change password');
  fillField('Current password', 'old-password');
  fillField('New password', 'new-password');
  pressControl('Save password');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe('Account'),
  );
});

test('an under-13 has no name, password or email setting', async () => {
  await renderSettings({ user: CLASS_ACCOUNT });

  expect(screen.queryByText('My account')).toBeNull();
});

test('adding an email turns a class account into an email account', async () => {
  await renderSettings({
    user: { ...CLASS_ACCOUNT, emailEligibility: 'after_birthday' },
  });

  pressControl('Add an email');
  expect(screen.queryByLabelText('Email')).toBeNull();
  pressControl(/^Yes/, 'radio');
  fillField('Email', 'wren@example.com');
  fillField('Password', 'new-password');
  [/cat/i, /moon/i, /rocket/i].forEach(name => pressControl(name, 'checkbox'));
  pressControl('Add my email');

  expect(
    await screen.findByText('Signed in as wren@example.com'),
  ).toBeOnTheScreen();
});

test('adding an email needs all three pictures', async () => {
  await renderSettings({
    user: { ...CLASS_ACCOUNT, emailEligibility: 'eligible' },
  });

  pressControl('Add an email');
  pressControl('Add my email');

  expect(
    await screen.findByText('Tap all 3 of your pictures.'),
  ).toBeOnTheScreen();
});

test('the contact address comes from the server', async () => {
  await renderSettings();

  expect(await screen.findByText('hello@example.com')).toBeOnTheScreen();
});

test('unavailable push hides only the opt-in', async () => {
  await renderSettings();

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByText('Text size')).toBeOnTheScreen();
});

describe('text size', () => {
  const element = (
    <TextScaleProvider>
      <TextSizeSetting />
      <AppText>Sample</AppText>
      <AppText maxFontSizeMultiplier={1.1}>Limited</AppText>
      <AppText adjustsFontSizeToFit>Fitted</AppText>
      <TextField label="Field" />
    </TextScaleProvider>
  );

  test('scales text and inputs, within the limit that it shares with the system', async () => {
    await renderWithProviders(element);

    pressControl('Largest', 'radio');

    const sample = screen.getByText('Sample');
    expect(sample).toHaveStyle({ fontSize: 15 * 1.3, lineHeight: 21 * 1.3 });
    expect(sample.props.maxFontSizeMultiplier * 1.3).toBeCloseTo(1.4);
    expect(screen.getByLabelText('Field')).toHaveStyle({ fontSize: 17 * 1.3 });
  });

  test('respects a lower limit, and skips text that shrinks to fit', async () => {
    await renderWithProviders(element);

    pressControl('Largest', 'radio');

    expect(screen.getByText('Limited')).toHaveStyle({ fontSize: 15 * 1.1 });
    expect(screen.getByText('Fitted')).toHaveStyle({ fontSize: 15 });
  });

  test('does not apply to the next user of the device', async () => {
    const fakeApi = createFakeApi();
    const { platform } = await renderWithProviders(element, { fakeApi });
    pressControl('Largest', 'radio');
    await waitFor(() =>
      expect([...platform.values.values()].join()).toContain('largest'),
    );
    screen.unmount();

    await renderWithProviders(element, { fakeApi, platform });

    expect(screen.getByText('Sample')).toHaveStyle({ fontSize: 15 });
  });
});
