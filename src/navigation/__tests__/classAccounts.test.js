import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AppState } from 'react-native';
import { createErrorReply } from '../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { createScene } from '../../../dev/fakes/createTestDevice';
import { renderWithProviders } from '../../../dev/fakes/renderWithProviders';
import { BACKGROUND_TIMEOUT_MS } from '../../hooks/useIdentityCheck';
import { RootStack } from '../RootStack';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));
jest.mock('../HomeTabs', () => {
  const { useState } = require('react');
  const { Button } = require('../../components/Button');
  const { Sheet } = require('../../components/Sheet');
  return {
    HomeTabs() {
      const [isVisible, setIsVisible] = useState(false);
      return (
        <>
          <Button label="Home" onPress={() => setIsVisible(true)} />
          <Sheet isVisible={isVisible} title="Open sheet" />
        </>
      );
    },
  };
});

const JOIN = 'POST /auth/join-class';
const LOGIN = 'POST /auth/class-login';
const PICTURE_NAMES = ['Cat', 'Moon', 'Rocket'];

let fakeApi;

beforeEach(() => {
  fakeApi = createFakeApi();
  fakeApi.database.addClass({ name: 'Otters', joinCode: 'K7M2QX' });
  AppState.addEventListener.mockClear();
});

const startApp = (options = { user: null }) =>
  renderWithProviders(<RootStack />, { fakeApi, ...options });
const startAsStudent = () =>
  startApp({ user: fakeApi.database.addClassAccount() });
const findButton = name => screen.findByRole('button', { name });
const listBodies = operation =>
  fakeApi.listRequests(operation).map(({ body }) => body);

async function pressAll(role, names) {
  for (const name of names) {
    const element = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(element));
  }
}

const pressButtons = (...names) => pressAll('button', names);
const pressPictures = (names = PICTURE_NAMES) => pressAll('checkbox', names);

async function submitCode(label, code) {
  fireEvent.changeText(await screen.findByLabelText(label), code);
  await pressButtons('Next');
}

async function openJoinScreen() {
  const result = await startApp();
  await pressButtons('Join class with code', "No, I'm new");
  return result;
}

async function openAgeStep() {
  const result = await openJoinScreen();
  await submitCode('Class code', ' k7m-2 qx');
  await pressButtons("Yes, that's my class");
  return result;
}

async function openConfirmationStep() {
  const result = await openAgeStep();
  await pressAll('radio', ['8 years old']);
  await pressButtons('Next', 'New name');
  await pressAll('radio', ['Hero 3']);
  await pressButtons('Next');
  await pressPictures();
  await pressButtons('Next');
  return result;
}

async function simulateBackground(durationMs) {
  const emitState = appState =>
    act(async () =>
      AppState.addEventListener.mock.calls
        .filter(([type]) => type === 'change')
        .forEach(([, listener]) => listener(appState)),
    );
  const backgroundedAtMs = Date.now() - durationMs;
  const spy = jest.spyOn(Date, 'now').mockReturnValue(backgroundedAtMs);
  await emitState('background');
  spy.mockRestore();
  await emitState('active');
}

describe('joining', () => {
  test('sends the answers, shows the login code, and then signs in', async () => {
    await openConfirmationStep();
    await pressPictures();

    expect(await screen.findByText('W4XP 9RTB')).toBeOnTheScreen();
    expect(listBodies(JOIN)).toMatchObject([
      {
        joinCode: 'K7M2QX',
        displayName: 'Sunny Koala',
        defaultHeroIndex: 2,
        birthYear: dayjs().year() - 8,
        pictureIds: ['cat', 'moon', 'rocket'],
      },
    ]);
    await pressButtons("Let's make!");
    expect(await findButton('Home')).toBeOnTheScreen();
    expect(screen.queryByText('Still you?')).toBeNull();
  });

  test('no age is preselected', async () => {
    await openAgeStep();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(await findButton('Next')).toBeDisabled();
  });

  test('Back returns to the previous step with its answer', async () => {
    await openAgeStep();
    await pressButtons('Back', 'Back');
    expect(screen.getByLabelText('Class code')).toHaveDisplayValue('K7M2QX');
  });

  test('a closed class says so', async () => {
    fakeApi.database.addClass({ joinCode: 'B3N8WZ', isJoiningOpen: false });
    await openJoinScreen();
    await submitCode('Class code', 'B3N8WZ');
    expect(await screen.findByText(/closed to new makers/)).toBeOnTheScreen();
  });

  test('the same pictures in another order create no account', async () => {
    await openConfirmationStep();
    await pressPictures([...PICTURE_NAMES].reverse());
    expect(screen.getByText('Nearly! Have another go.')).toBeOnTheScreen();
    expect(listBodies(JOIN)).toEqual([]);
  });

  test('a retry after a lost reply repeats the mutation id', async () => {
    await openConfirmationStep();
    fakeApi.overrideOnce(JOIN, () => null);
    await pressPictures();
    await pressButtons('Try again');

    await screen.findByText("You're in!");
    const [firstBody, secondBody] = listBodies(JOIN);
    expect(secondBody).toEqual(firstBody);
  });

  test('the account is listed after a restart on the last step', async () => {
    const { platform, unmount } = await openConfirmationStep();
    await pressPictures();
    await screen.findByText("You're in!");
    await waitFor(async () =>
      expect(await platform.keyValueStore.getItem('persist:root')).toContain(
        'Sunny Koala',
      ),
    );
    unmount();

    await startApp({ user: null, platform });
    await pressButtons('Find your hero');
    expect(await findButton("I'm Sunny Koala")).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  async function signInOnNewDevice(loginCode, pictureNames) {
    fakeApi.database.addClassAccount();
    await startApp();
    await pressButtons('Join class with code', 'Yes, I have my 3 pictures');
    await submitCode('Maker code', loginCode);
    await pressPictures(pictureNames);
  }

  test('wrong pictures are cleared for another attempt', async () => {
    await signInOnNewDevice('w4xp 9rtb', ['Apple', 'Boat', 'Duck']);
    await screen.findByText(/aren't quite your pictures/);
    await pressPictures();
    expect(await findButton('Home')).toBeOnTheScreen();
  });

  test('an unknown code returns to its field', async () => {
    await signInOnNewDevice('ZZZZZZZZ');
    expect(
      await screen.findByText(/can't find that maker code/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Maker code')).toHaveDisplayValue('ZZZZZZZZ');
  });

  test("a delayed account shows the server's message", async () => {
    fakeApi.override(LOGIN, () =>
      createErrorReply(429, 'login_delayed', 'Try again in 2 minutes.'),
    );
    await signInOnNewDevice('W4XP9RTB');
    expect(
      await screen.findByText('Try again in 2 minutes.'),
    ).toBeOnTheScreen();
  });

  test('a listed account needs only its pictures', async () => {
    await startAsStudent();
    await pressButtons('Switch maker', 'Find your hero', "I'm Brave Otter");
    await pressPictures();
    expect(await findButton('Home')).toBeOnTheScreen();
  });

  test('an account can be removed from the list', async () => {
    await startAsStudent();
    await pressButtons(
      'Switch maker',
      'Find your hero',
      'Edit the list',
      'Take Brave Otter off this list',
      'Take off the list',
    );
    await waitFor(() => expect(screen.queryByText('Brave Otter')).toBeNull());
  });
});

describe('the identity check', () => {
  test('hides the app after a cold start, and passes offline', async () => {
    fakeApi.isOffline = true;
    await startAsStudent();
    expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();

    await pressButtons("Yes, it's me");
    expect(await findButton('Home')).toBeOnTheScreen();
  });

  test.each([
    [BACKGROUND_TIMEOUT_MS - 60000, false],
    [BACKGROUND_TIMEOUT_MS, true],
    [-60000, true],
  ])(
    'after %d ms in the background, is shown: %s',
    async (durationMs, isExpected) => {
      await startAsStudent();
      await pressButtons("Yes, it's me");
      await simulateBackground(durationMs);
      expect(screen.queryByText('Still you?') !== null).toBe(isExpected);
    },
  );

  test('hides an open sheet until it is passed', async () => {
    await startAsStudent();
    await pressButtons("Yes, it's me", 'Home');
    await simulateBackground(BACKGROUND_TIMEOUT_MS);
    await waitFor(() =>
      expect(
        screen.queryByText('Open sheet', { includeHiddenElements: true }),
      ).toBeNull(),
    );

    await pressButtons("Yes, it's me");
    expect(await screen.findByText('Open sheet')).toBeOnTheScreen();
  });

  test('never applies to an email account', async () => {
    await startApp({});
    await simulateBackground(BACKGROUND_TIMEOUT_MS);
    expect(screen.queryByText('Still you?')).toBeNull();
  });

  test('switching names the designs that are only on this device', async () => {
    const { getServices } = await startAsStudent();
    fakeApi.isOffline = true;
    await act(() =>
      getServices().library.saveDesign({
        id: '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11',
        module: 'blocker',
        title: 'Unsent boat',
        scene: createScene(1),
      }),
    );
    await pressButtons('Switch maker');
    expect(await screen.findByText('Unsent boat')).toBeOnTheScreen();
  });
});
