/** Screens for every signed-in user. */
export const MAKER_ROUTES = [
  {
    name: 'Account',
    getComponent: () => require('../../screens/AccountScreen').AccountScreen,
  },
  {
    name: 'BlockedMakers',
    getComponent: () =>
      require('../../screens/BlockedMakersScreen').BlockedMakersScreen,
  },
  {
    name: 'Challenge',
    getComponent: () =>
      require('../../screens/ChallengeScreen').ChallengeScreen,
  },
  {
    name: 'DesignThinking',
    getComponent: () =>
      require('../../screens/DesignThinkingScreen').DesignThinkingScreen,
  },
  {
    name: 'Editor',
    getComponent: () => require('../../screens/EditorScreen').EditorScreen,
  },
  {
    name: 'Levels',
    getComponent: () => require('../../screens/LevelsScreen').LevelsScreen,
  },
  {
    name: 'Maker',
    getComponent: () => require('../../screens/MakerScreen').MakerScreen,
  },
  {
    name: 'Notifications',
    getComponent: () =>
      require('../../screens/NotificationsScreen').NotificationsScreen,
  },
  {
    name: 'SharedDesign',
    getComponent: () =>
      require('../../screens/SharedDesignScreen').SharedDesignScreen,
  },
  {
    name: 'XpHistory',
    getComponent: () =>
      require('../../screens/XpHistoryScreen').XpHistoryScreen,
  },
];
