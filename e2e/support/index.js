export { createAccount, createCredentials, requestApi } from './api';
export {
  goOffline,
  goOnline,
  openApp,
  openAppSignedIn,
  waitUntilCached,
} from './app';
export { API_URL } from './environment';
export { expect, test } from './fixtures';
export {
  captureAllSizes,
  captureScreenshot,
  holdThenFailRequests,
} from './screenshots';
export {
  dragFinger,
  dragTwoFingers,
  getPoint,
  pinchFingers,
  tapPoint,
} from './touch';
export {
  listServerDesigns,
  listServerTitles,
  refuseDesignSaves,
  uploadDesign,
  uploadSampleDesign,
} from './designs';
export {
  fillSignUpForm,
  getButton,
  getField,
  openLevels,
  openProfile,
  openSettings,
  renameDesign,
  selectDesignOption,
  selectTab,
  submitSignInForm,
} from './screens';
export { grantXp } from './xp';
export { createModerator, reportItem } from './moderation';
export {
  createUniqueWord,
  getGalleryCard,
  hideSharedDesign,
  publishSampleDesign,
  searchGallery,
} from './gallery';
