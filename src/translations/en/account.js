export const account = {
  title: 'Settings',
  roles: {
    maker: 'Maker',
    teacher: 'Teacher or parent',
    moderator: 'Moderator',
  },
  uploaded: 'All your designs and mazes are backed up.',
  notUploaded: count =>
    count === 1
      ? '1 design or maze is waiting to upload.'
      : `${count} designs or mazes are waiting to upload.`,
  signedInAs: email => `Signed in as ${email}`,
  signOut: 'Sign out',
  signOutFailed: "You couldn't be signed out. Please try again.",
  confirmSignOut: {
    title: 'Only on this device',
    message:
      "These haven't uploaded yet. They will stay safe here, and upload when you next sign in on this device.",
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
};
