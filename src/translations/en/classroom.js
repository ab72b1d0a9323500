export const classroom = {
  join: {
    open: 'Join a class',
    openAnother: 'Join another class',
    confirm: 'Join this class',
    otherCode: 'Use a different code',
  },
  membership: {
    title: 'My class',
    none: "You're not in a class right now.",
    statuses: { active: 'Member', pending: 'Waiting' },
  },
  emptyTab: {
    none: {
      title: 'Join your class',
      message: 'Type the code from your teacher to see what your class makes.',
    },
    pending: className => ({
      title: 'Nearly there!',
      message: `Your teacher will let you into ${className} soon.`,
    }),
    noTaughtClass: {
      title: 'No class yet',
      message: 'Make a class, and the designs its makers share appear here.',
      action: 'Go to Classes',
    },
  },
  share: {
    audienceMessage: 'Only this class and its teacher.',
    reminder: className => `Only ${className} will see this`,
    submit: 'Share with class',
    successTitle: "It's in your class gallery!",
    successMessage: 'Your class can see it now.',
    noClass: {
      title: 'Join a class to share',
      message:
        'Your designs are shared with your class. Ask your teacher or a grown-up for a class code.',
      action: 'Join a class',
    },
    leftClass: {
      title: 'This one stays with you',
      message:
        "It's a remix from a class you're not in any more, so it can't be shared. You can still build on it and print it.",
      action: 'OK',
    },
    hiddenByTeacher: {
      title: 'Your teacher has hidden this one',
      message:
        "It's still yours to build on and print. Talk to your teacher about sharing it again.",
      action: 'OK',
    },
  },
  sharedWithFormerClass: 'It was shared with a class you are not in now.',
  sharedWithClass: {
    title: 'In your class gallery',
    message: 'Only your class and your teacher can see it.',
  },
};
