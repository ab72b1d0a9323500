import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  runUntilIdle,
  saveChallengeDesign,
  submitChallengeDesign,
} from '../../../../dev/fakes/challengeSetup';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { useChallengeDraft } from '../../../hooks/useChallengeDraft';
import { strings } from '../../../translations';
import { ChallengeScreen } from '..';

const USER_ID = '0c9a3c1e-52b7-4f0a-8d55-6e1f2a7b9c10';
const UNKNOWN_ID = '9d1e7a34-0b6c-4d2f-a1c8-3f5e7b9d1a22';
const Stack = createNativeStackNavigator();

let fakeApi;
let challenge;
let navigationRef;

function EmptyScreen() {
  return null;
}

function EditorProbe({ route }) {
  const [{ ideaId }] = useChallengeDraft(route.params.designId);
  return <Text>{`ideaId=${ideaId}`}</Text>;
}

async function renderChallenge(challengeId = challenge.id) {
  const { getServices } = await renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="Challenge" component={ChallengeScreen} />
        <Stack.Screen name="Editor" component={EditorProbe} />
      </Stack.Navigator>
    </NavigationContainer>,
    { fakeApi, user: { id: USER_ID } },
  );
  await runUntilIdle(getServices(), () =>
    navigationRef.navigate('Challenge', { challengeId }),
  );
  await runUntilIdle(getServices(), () => {});
  return getServices();
}

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  fakeApi = createFakeApi();
  challenge = fakeApi.database.addChallenge();
  navigationRef = createNavigationContainerRef();
});

test('the first page has the brief, tags, reward, person and goals', async () => {
  await renderChallenge();
  [
    challenge.brief,
    challenge.curriculumTag,
    '+50 XP',
    challenge.person.label,
    challenge.person.quote,
    ...challenge.criteria.map(({ text }) => text),
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test.each([
  ['An animal', 'animal'],
  ['My own idea', null],
])('"%s" opens a linked design with ideaId %s', async (label, ideaId) => {
  await renderChallenge();
  pressButton('How can I help?');
  expect(screen.getByText(challenge.problem)).toBeOnTheScreen();
  pressButton(label);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Editor',
    params: { challengeId: challenge.id, isNew: true },
  });
  expect(screen.getByText(`ideaId=${ideaId}`)).toBeOnTheScreen();
});

test('going back from the ideas returns to the brief, then leaves', async () => {
  await renderChallenge();
  pressButton('How can I help?');
  pressButton('Back');
  expect(screen.getByText(challenge.brief)).toBeOnTheScreen();
  pressButton('Back');
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});

test('the ideas page does not block a jump to the tabs', async () => {
  await renderChallenge();
  pressButton('How can I help?');
  act(() => navigationRef.dispatch(StackActions.popTo('Tabs')));
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});

test('the teaching notes open on request', async () => {
  await renderChallenge();
  expect(screen.queryByText(challenge.learningObjective)).toBeNull();
  pressButton('For teachers and parents');
  [
    challenge.learningObjective,
    ...challenge.discussionQuestions,
    'Design, Make',
    'AC9TDE4P02',
    '3-5-ETS1-2',
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('a challenge in progress skips the steps', async () => {
  const services = await renderChallenge();
  const designId = await saveChallengeDesign(services, challenge);
  pressButton('Keep building');
  expect(navigationRef.getCurrentRoute().params).toMatchObject({
    designId,
    isNew: false,
  });
});

test('a result shows each goal, the idea and the reflection, and opens its design', async () => {
  const designId = await submitChallengeDesign(
    await renderChallenge(),
    challenge,
    {
      results: challenge.criteria.map(({ id }) => ({
        criterionId: id,
        isMet: id !== 'tall',
      })),
      ideaId: 'tower',
      reflection: { presetIds: ['proud'], text: 'It wobbled.' },
    },
  );
  expect(screen.getByLabelText('All in one piece: met')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('At least 2 blocks tall: not met'),
  ).toBeOnTheScreen();
  [
    'Challenge done!',
    'You met 2 of 3 goals.',
    'Idea: A tower',
    strings.goals.reflection.presets.proud,
    'It wobbled.',
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

  pressButton('Open my design');
  expect(navigationRef.getCurrentRoute().params).toMatchObject({ designId });
});

test('a result keeps its star after its design is deleted', async () => {
  fakeApi.database.addSubmission(USER_ID, challenge, { designId: null });
  await renderChallenge();
  expect(screen.getByText('You earned a star!')).toBeOnTheScreen();
  expect(screen.getByText(/isn't in your Workshop/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open my design' })).toBeNull();
});

test('a queued submission says that its XP is still to come', async () => {
  const services = await renderChallenge();
  fakeApi.isOffline = true;
  await submitChallengeDesign(services, challenge);
  expect(screen.getByText(/Your 50 XP will arrive/)).toBeOnTheScreen();
});

test('a refused submission shows its message on the brief', async () => {
  const services = await renderChallenge();
  fakeApi.override('PUT /challenges/{id}/submission', () =>
    createErrorReply(409, 'challenge_not_open', "It isn't open yet."),
  );
  await submitChallengeDesign(services, challenge);
  expect(screen.getByText("It isn't open yet.")).toBeOnTheScreen();
});

test('an unknown challenge leads to the list', async () => {
  await renderChallenge(UNKNOWN_ID);
  pressButton('See the challenges');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Challenges' },
  });
});

test('a challenge that could not be loaded can be retried', async () => {
  fakeApi.isOffline = true;
  const services = await renderChallenge();
  fakeApi.isOffline = false;
  await runUntilIdle(services, () => pressButton('Try again'));
  expect(await screen.findByText(challenge.brief)).toBeOnTheScreen();
});
