export const MODERATOR_ROUTES = [
  {
    name: 'Moderation',
    getComponent: () =>
      require('../../screens/ModerationScreen').ModerationScreen,
  },
  {
    name: 'ReportedDesign',
    options: { fullScreenGestureEnabled: false },
    getComponent: () =>
      require('../../screens/ReportedDesignScreen').ReportedDesignScreen,
  },
  {
    name: 'EditCompetition',
    getComponent: () =>
      require('../../screens/EditCompetitionScreen').EditCompetitionScreen,
  },
];
