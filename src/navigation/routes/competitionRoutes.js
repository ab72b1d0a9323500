export const COMPETITION_ROUTES = [
  {
    name: 'Competitions',
    getComponent: () =>
      require('../../screens/CompetitionsScreen').CompetitionsScreen,
  },
  {
    name: 'Competition',
    getComponent: () =>
      require('../../screens/CompetitionScreen').CompetitionScreen,
  },
  {
    name: 'CompetitionEntry',
    options: { fullScreenGestureEnabled: false },
    getComponent: () =>
      require('../../screens/CompetitionEntryScreen').CompetitionEntryScreen,
  },
];
