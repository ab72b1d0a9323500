/** `name` is a student's name when their teacher is acting, and otherwise undefined. */
export const privacy = {
  download: {
    title: name => (name ? 'Download their data' : 'Download my data'),
    prompt: name =>
      name ? `A copy of ${name}'s work` : 'Take a copy of everything',
    hint: name =>
      `Everything we keep about ${name ? 'them' : 'you'}, in one file.`,
    contents: {
      designs: 'Designs, pictures and mazes',
      progress: 'Challenges, XP and badges',
      social: 'Comments, likes and friends',
      account: 'Account details and classes',
    },
    start: 'Pack the data',
    preparingPrompt: 'Packing it all up…',
    preparingHint: 'You can leave this screen. We will keep packing.',
    preparing: 'Packing',
    readyPrompt: 'All packed and ready!',
    readyHint: (size, date) => `${size} · Kept here until ${date}`,
    save: 'Save or share',
    restart: 'Pack a fresh copy',
    downloading: 'Downloading…',
    failedPrompt: "We couldn't pack the data",
    failedHint: 'Everything is safe. Please have another go.',
    saveFailed:
      "We couldn't save the file. Free some space on this device and try again.",
    shareFailed: "We couldn't share the file. Please try again.",
    expired: 'That copy has run out. Please pack a fresh one.',
    unsent: 'Changes that have not uploaded yet will not be in the file.',
    errorTitle: "We couldn't load this",
    errorMessage: 'Everything is safe. Check your connection and try again.',
    kilobytes: count => `${count} kB`,
    megabytes: count => `${count} MB`,
  },
  deletion: {
    title: name => (name ? 'Delete their account' : 'Delete my account'),
    prompt: name => (name ? `Delete ${name}'s account?` : 'Leaving for good?'),
    hint: "All of this will go, and it can't be brought back.",
    consequences: {
      designs: 'Every design and maze',
      progress: 'XP, level, badges and stars',
      social: 'Comments, likes and friends',
      device: 'Work saved on this device',
      classes: 'Your classes. Students keep their accounts, work and XP',
    },
    downloadFirst: 'Download a copy first',
    next: 'Continue',
    passwordPrompt: 'Type your password',
    confirmHint: name =>
      name
        ? `This deletes ${name}'s account for ever.`
        : 'This deletes your account for ever.',
    picturesPrompt: 'Tap your three pictures',
    confirm: 'Delete for ever',
    networkFailure:
      "We couldn't reach Shapeshore. Check your connection and try again.",
  },
  progress: {
    title: 'Deleting everything…',
    message: 'Nobody can see this account any more. You do not need to wait.',
    label: 'Deleting',
    unreachable: "We can't check right now, but the deleting carries on.",
    doneTitle: name =>
      name ? `${name}'s account is deleted` : 'Your account is deleted',
    doneMessage: name =>
      name
        ? 'Their work will also leave each device the next time it opens Shapeshore online.'
        : 'Thank you for making things with us. Come back any time!',
    close: 'Close',
    done: 'Done',
  },
  deleteClass: {
    option: 'Delete class',
    confirm: name => ({
      title: `Delete ${name}?`,
      message:
        "Its assignments, feedback and labels go for ever, and you can no longer help students sign in. They keep their accounts, designs and XP, so print their sign-in cards first. This can't be undone.",
      confirm: 'Delete class',
      cancel: 'Keep class',
    }),
    done: 'Class deleted',
  },
  offline: 'This needs the internet.',
  percent: count => `${count}%`,
};
