/** Friends and the profile. */
export const GAME_ROUTES = [
  {
    name: 'Profile',
    getComponent: () => require('../../screens/ProfileScreen').ProfileScreen,
  },
];
