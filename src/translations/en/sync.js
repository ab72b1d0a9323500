export const sync = {
  networkFailure:
    "We can't reach the internet. Check your Wi-Fi and try again.",
  serverFailure: 'Something went wrong on our side. Try again in a moment.',
  uploadTooLarge:
    'This design is too big to upload. It is safe on this device.',
  signedOut: 'Please sign in again.',
  sessionNotStored:
    "We couldn't sign you in on this device. Free up some space and try again.",
  storageFailure:
    "We couldn't save on this device. Free up some space and try again.",
  libraryUnreadable: "We couldn't load your designs. Try again.",
  designNotFound: "This design isn't in your Workshop any more.",
  designLimitReached: limit =>
    `You have ${limit.toLocaleString(
      'en',
    )} designs, the most there is room for. Delete one first.`,
  sceneUnavailable:
    "This design isn't on this device yet. Connect to the internet to get it.",
  sceneUnreadable: "This design's file is damaged, so it couldn't be uploaded.",
  designEmpty: 'Build something first, then hand it in.',
  appUpdateRequired: 'Update the app to use this design.',
  untitledDesign: 'My design',
  recoveredDesign: 'Rescued design',
};
