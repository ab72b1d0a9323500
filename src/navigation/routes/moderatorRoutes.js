export const MODERATOR_ROUTES = [
  {
    name: 'Admin',
    getComponent: () => require('../../screens/AdminScreen').AdminScreen,
  },
  {
    name: 'ChallengeCalendar',
    getComponent: () =>
      require('../../screens/ChallengeCalendarScreen').ChallengeCalendarScreen,
  },
  {
    name: 'ChallengeLibrary',
    getComponent: () =>
      require('../../screens/ChallengeLibraryScreen').ChallengeLibraryScreen,
  },
  {
    name: 'EditChallenge',
    getComponent: () =>
      require('../../screens/EditChallengeScreen').EditChallengeScreen,
  },
  {
    name: 'ChallengePreview',
    getComponent: () =>
      require('../../screens/ChallengePreviewScreen').ChallengePreviewScreen,
  },
  {
    name: 'AdminAccounts',
    getComponent: () =>
      require('../../screens/AdminAccountsScreen').AdminAccountsScreen,
  },
  {
    name: 'AdminAccount',
    getComponent: () =>
      require('../../screens/AdminAccountScreen').AdminAccountScreen,
  },
  {
    name: 'AuditLog',
    getComponent: () => require('../../screens/AuditLogScreen').AuditLogScreen,
  },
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
