/** The teacher's classes and students. */
export const TEACHER_ROUTES = [
  {
    name: 'Classes',
    getComponent: () => require('../../screens/ClassesScreen').ClassesScreen,
  },
  {
    name: 'Class',
    getComponent: () => require('../../screens/ClassScreen').ClassScreen,
  },
  {
    name: 'ClassReports',
    getComponent: () =>
      require('../../screens/ClassReportsScreen').ClassReportsScreen,
  },
  {
    name: 'JoinCode',
    getComponent: () => require('../../screens/JoinCodeScreen').JoinCodeScreen,
  },
  {
    name: 'Student',
    getComponent: () => require('../../screens/StudentScreen').StudentScreen,
  },
  {
    name: 'StudentDesign',
    options: { fullScreenGestureEnabled: false },
    getComponent: () =>
      require('../../screens/StudentDesignScreen').StudentDesignScreen,
  },
];
