/** Friends and the profile. */
export const GAME_ROUTES = [
  {
    name: 'Friends',
    getComponent: () => require('../../screens/FriendsScreen').FriendsScreen,
  },
  {
    name: 'Profile',
    getComponent: () => require('../../screens/ProfileScreen').ProfileScreen,
  },
];
