export const share = {
  action: 'Share',
  rules: {
    title: 'Before you share',
    safetyTitle: 'Keep yourself safe',
    safetyMessage:
      'Never share your real name, school, address or phone number.',
    heading: 'Our community rules',
    items: {
      kind: { title: 'Be kind', message: 'Use words you would like to hear.' },
      friendly: {
        title: 'Keep it friendly',
        message: 'Nothing rude or scary. Little ones look too.',
      },
      own: {
        title: 'Share your own work',
        message: 'Use Remix to build on an idea you love.',
      },
      report: {
        title: 'Tell us if something is wrong',
        message: 'Tap the flag, and tell a grown-up.',
      },
    },
    accept: 'I promise',
    review: 'Read the community rules',
    back: 'Back to sharing',
  },
  form: {
    title: 'Share your design',
    updateTitle: 'Update shared version',
    updateNote: 'Your likes and comments stay.',
    preview: title => `Preview of your gallery card: ${title}`,
    cover: 'Pick a picture',
    coverAngles: {
      frontRight: 'From the right',
      frontLeft: 'From the left',
      back: 'From behind',
      top: 'From above',
    },
    coverUnavailable: 'This is how your card will look in the Gallery.',
    titleLabel: 'Title',
    titleTooShort: minLength =>
      `Give it a title of ${minLength} letters or more.`,
    titleTooLong: maxLength =>
      `Keep the title to ${maxLength} letters or fewer.`,
    descriptionLabel: 'Tell us about it',
    descriptionPlaceholder: 'What is it? How did you make it?',
    descriptionHint: (length, maxLength) =>
      length === 0 ? 'You can skip this.' : `${length} / ${maxLength}`,
    descriptionTooLong: maxLength =>
      `Keep it to ${maxLength} letters or fewer.`,
    tagsLabel: 'Tags',
    tagsPlaceholder: 'Like space or animal',
    tagsHint: (count, maxCount) =>
      count === 0
        ? `Tags help makers find it. Add up to ${maxCount}.`
        : `${count} of ${maxCount} tags`,
    tagLength: (minLength, maxLength) =>
      `Each tag needs ${minLength} to ${maxLength} letters.`,
    tooManyTags: maxCount =>
      `There is room for ${maxCount} tags. Take one off.`,
    addTag: tag => `Add tag ${tag}`,
    removeTag: tag => `Remove tag ${tag}`,
    defaultTags: ['animal', 'space', 'house', 'robot', 'vehicle', 'nature'],
    audienceLabel: 'Who can see it?',
    audienceTitle: 'Everyone',
    audienceReminder: 'Everyone on Shapeshore will see this',
    audienceMessage: name =>
      `It goes in the public Gallery, with your maker name, ${name}.`,
    sceneTextRefused: reason =>
      `The words built into your model need a change. ${reason}`,
    allowRemix: 'Let others remix it',
    allowRemixMessage: 'They build on their own copy. You get the credit.',
    submit: 'Share to Gallery',
    submitUpdate: 'Update',
  },
  empty: {
    title: 'Nothing to share yet',
    message: 'This design is empty. Build something first!',
    action: 'Keep building',
  },
  removed: {
    title: "This one can't be shared",
    message:
      "Our team took it out of the Gallery because it didn't fit the community rules. It is still yours to build on and print, and you can share other designs.",
    action: 'OK',
  },
  success: {
    title: "It's in the Gallery!",
    updateTitle: 'All up to date!',
    message: 'Makers everywhere can see it now.',
    privateEdits: 'New changes stay private until you update it.',
    view: 'See in Gallery',
    done: 'Done',
  },
  queued: {
    title: 'Ready to share!',
    message:
      'It will go to the Gallery, just as it looks now, as soon as we can reach the internet.',
  },
  designChanged:
    "This design was changed on another device, so we didn't share it. Have a look, then share it again.",
  saveFailed:
    "We couldn't save your design, so it isn't shared yet. Try again.",
  remixStarted: 'This copy is yours. Make it your own!',
};
