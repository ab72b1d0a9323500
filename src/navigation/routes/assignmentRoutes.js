/** The teacher's assignments and lesson plans. */
export const ASSIGNMENT_ROUTES = [
  {
    name: 'AssignChallenge',
    getComponent: () =>
      require('../../screens/AssignChallengeScreen').AssignChallengeScreen,
  },
  {
    name: 'Assignment',
    getComponent: () =>
      require('../../screens/AssignmentScreen').AssignmentScreen,
  },
  {
    name: 'LessonPlan',
    getComponent: () =>
      require('../../screens/LessonPlanScreen').LessonPlanScreen,
  },
  {
    name: 'StudentWork',
    options: { fullScreenGestureEnabled: false },
    getComponent: () =>
      require('../../screens/StudentWorkScreen').StudentWorkScreen,
  },
  {
    name: 'Unit',
    getComponent: () => require('../../screens/UnitScreen').UnitScreen,
  },
];
