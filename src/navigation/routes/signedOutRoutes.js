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
];
