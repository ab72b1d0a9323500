export const PRIVACY_ROUTES = [
  {
    name: 'DataDownload',
    getComponent: () =>
      require('../../screens/DataDownloadScreen').DataDownloadScreen,
  },
  {
    name: 'DeleteAccount',
    getComponent: () =>
      require('../../screens/DeleteAccountScreen').DeleteAccountScreen,
  },
];
