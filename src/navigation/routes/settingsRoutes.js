/** It is in both the signed-in and the signed-out routes. */
export const PRIVACY_NOTICE_ROUTE = {
  name: 'PrivacyNotice',
  getComponent: () =>
    require('../../screens/PrivacyNoticeScreen').PrivacyNoticeScreen,
};

export const SETTINGS_ROUTES = [
  {
    name: 'AddEmail',
    getComponent: () => require('../../screens/AddEmailScreen').AddEmailScreen,
  },
  {
    name: 'ChangePassword',
    getComponent: () =>
      require('../../screens/ChangePasswordScreen').ChangePasswordScreen,
  },
  PRIVACY_NOTICE_ROUTE,
];
