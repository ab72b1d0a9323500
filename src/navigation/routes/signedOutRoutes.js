import { PRIVACY_NOTICE_ROUTE } from './settingsRoutes';

/** The first route is the initial screen. */
export const SIGNED_OUT_ROUTES = [
  {
    name: 'Welcome',
    getComponent: () => require('../../screens/WelcomeScreen').WelcomeScreen,
  },
  {
    name: 'SignUp',
    getComponent: () => require('../../screens/SignUpScreen').SignUpScreen,
  },
  {
    name: 'SignIn',
    getComponent: () => require('../../screens/SignInScreen').SignInScreen,
  },
  {
    name: 'PasswordReset',
    getComponent: () =>
      require('../../screens/PasswordResetScreen').PasswordResetScreen,
  },
  {
    name: 'ClassStart',
    getComponent: () =>
      require('../../screens/ClassStartScreen').ClassStartScreen,
  },
  {
    name: 'JoinClass',
    getComponent: () =>
      require('../../screens/JoinClassScreen').JoinClassScreen,
  },
  {
    name: 'ClassSignIn',
    getComponent: () =>
      require('../../screens/ClassSignInScreen').ClassSignInScreen,
  },
  {
    name: 'AskGrownUp',
    getComponent: () =>
      require('../../screens/AskGrownUpScreen').AskGrownUpScreen,
  },
  PRIVACY_NOTICE_ROUTE,
];
