import { NotificationsScreen } from '..';
import { createFakeActor } from '../../../../dev/fakes/fakeInboxRoutes';
import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithSocket } from '../../../../dev/fakes/renderWithSocket';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const MAZE = { id: 'twisty', title: 'Twisty', layout: MAZE_LAYOUT };
const FRIENDS_ROUTE = { name: 'Friends' };
const CHALLENGES_ROUTE = { name: 'Games', params: { tab: 'challenges' } };

test.each([
  ['friend_request', null, /^Leo wants to be your friend/, FRIENDS_ROUTE],
  ['friend_accepted', null, /^Leo is now your friend/, FRIENDS_ROUTE],
  ['maze_challenge', MAZE, /^Leo challenged you to Twisty/, CHALLENGES_ROUTE],
  ['maze_challenge_played', MAZE, /^Leo raced you on Twisty/, CHALLENGES_ROUTE],
  ['maze_challenge_beaten', MAZE, /^Leo beat your time/, CHALLENGES_ROUTE],
])('a tap on %s opens its screen', async (type, maze, name, expectedRoute) => {
  const { navigation } = await renderWithSocket({
    screens: { Notifications: NotificationsScreen },
    setUpApi: ({ database }) =>
      database.addNotification({
        type,
        maze,
        actors: [createFakeActor('Leo')],
        designId: null,
        designTitle: null,
      }),
  });
  await pressButtons(name);
  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});
