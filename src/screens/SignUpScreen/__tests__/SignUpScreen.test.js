import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { strings } from '../../../translations';
import { SignUpScreen } from '..';

const SIGN_UP = 'POST /auth/signup';
const Stack = createNativeStackNavigator();

async function renderFilledForm({
  birthYear = 1990,
  email = 'robin@example.com',
} = {}) {
  const { fakeApi } = await renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="SignUp" component={SignUpScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { user: null },
  );
  fireEvent.changeText(await screen.findByLabelText('Maker name'), ' Robin ');
  fireEvent.changeText(
    screen.getByLabelText('Year you were born'),
    String(birthYear),
  );
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'sandcastle');
  return fakeApi;
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

test('a valid form sends its cleaned values', async () => {
  const fakeApi = await renderFilledForm();
  submitForm();

  await waitFor(() => expect(fakeApi.listRequests(SIGN_UP)).toHaveLength(1));
  expect(fakeApi.listRequests(SIGN_UP)[0].body).toMatchObject({
    displayName: 'Robin',
    birthYear: 1990,
    role: 'maker',
  });
});

test('an invalid email is reported and nothing is sent', async () => {
  const fakeApi = await renderFilledForm({ email: 'robin' });
  submitForm();

  expect(await screen.findByText(strings.auth.email.invalid)).toBeOnTheScreen();
  expect(fakeApi.listRequests(SIGN_UP)).toEqual([]);
});

test('a boundary year sends the birthday answer', async () => {
  const fakeApi = await renderFilledForm({ birthYear: dayjs().year() - 13 });
  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));
  submitForm();

  await waitFor(() => expect(fakeApi.listRequests(SIGN_UP)).toHaveLength(1));
  expect(fakeApi.listRequests(SIGN_UP)[0].body.hasHadBirthday).toBe(true);
});

test('a child who is not 13 yet cannot send an email address', async () => {
  await renderFilledForm({ birthYear: dayjs().year() - 13 });
  fireEvent.press(screen.getByRole('radio', { name: 'Not yet' }));

  expect(
    screen.getByText(strings.classAccounts.signUpNeedsCode),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Create account' })).toBeNull();
});

test("the server's field error is shown once, beside its field", async () => {
  const fakeApi = await renderFilledForm();
  fakeApi.override(SIGN_UP, () => ({
    status: 409,
    body: {
      code: 'email_taken',
      message: 'Refused.',
      fieldErrors: { email: 'Already in use.' },
    },
  }));
  submitForm();

  expect(await screen.findByText('Already in use.')).toBeOnTheScreen();
  expect(screen.queryByText('Refused.')).toBeNull();
});

test('a network failure is explained and keeps the typed text', async () => {
  const fakeApi = await renderFilledForm();
  fakeApi.isOffline = true;
  submitForm();

  expect(
    await screen.findByText(strings.sync.networkFailure),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'robin@example.com',
  );
});
