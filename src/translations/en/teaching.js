const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const teaching = {
  open: 'My classes',
  studentCount: count => countOf(count, 'student'),
  joinCode: 'Join code',
  spellCode: (name, code) => `${name} ${[...code].join(' ')}`,
  offline: 'Showing what this device saw last.',
  error: {
    title: "We couldn't load this",
    message: 'Nothing is lost. Please try again.',
    offlineMessage: 'Connect to the internet to see it.',
  },
  goBack: 'Go back',
  loadMore: 'Show more',
  className: {
    label: 'Class name',
    placeholder: 'For example, Year 4 Makers',
    hint: 'Your students will see this name.',
    empty: 'Give your class a name.',
    tooLong: maxLength => `Keep the name to ${maxLength} characters or fewer.`,
  },

  classes: {
    title: 'Classes',
    emptyTitle: 'Start your first class',
    emptyMessage:
      'Name it, put the code on the board, and everyone is designing in minutes. Children need no email address.',
    create: 'New class',
    createSheet: { title: 'New class', submit: 'Create class' },
    waiting: count => `${count} waiting`,
    joiningClosed: 'Joining closed',
    archived: 'Archived',
  },

  settings: {
    title: 'Class settings',
    joining: 'Join code and joining',
    cards: 'Print sign-in cards',
    reports: 'Reports',
    rename: 'Rename class',
    renameSheet: { title: 'Rename class', submit: 'Save name' },
    allClasses: 'All classes',
    archive: 'Archive class',
    confirmArchive: {
      title: 'Archive this class?',
      message:
        'Joining closes and the class moves to Archived. Students keep their accounts and designs, and you can restore it at any time.',
      confirm: 'Yes, archive it',
      cancel: 'Keep it',
    },
    archived: 'Class archived',
    archivedNotice: 'This class is archived.',
    restore: 'Restore class',
    restored: 'Class restored',
  },

  joining: {
    title: 'Joining',
    closedCode: 'Join code · closed',
    openUntil: date => `New students can join until ${date}.`,
    closed: 'Joining is closed. Your students can still sign in.',
    open: 'Open for 7 days',
    opened: 'Joining is open',
    close: 'Close joining',
    closedToast: 'Joining is closed',
    rotate: 'Make a new code',
    rotated: 'The new code is ready',
    confirmRotate: {
      title: 'Make a new code?',
      message:
        'The old code stops working, and joining opens for 7 days with the new one. Students who have joined can still sign in.',
      confirm: 'Yes, make a new code',
      cancel: 'Keep this code',
    },
    project: 'Show on the board',
    showCode: 'Show the join code',
  },

  projector: {
    steps: [
      'Open Shapeshore',
      'Tap “Join class with code”',
      'Tap “No”, then type the code',
    ],
    nobodyYet: 'Waiting for the first maker…',
    joinedCount: count => `${countOf(count, 'maker')} in the class`,
  },

  cards: {
    preparing: 'Making the cards…',
    failed: "The cards couldn't be shared. Please try again.",
    fileName: 'Sign-in-cards.pdf',
  },

  tabs: { students: 'Students', assignments: 'Assignments' },
  assign: 'Assign a challenge',

  table: {
    emptyTitle: 'No students yet',
    emptyMessage:
      'Show the join code on the board. Each student appears here as they join.',
    archivedEmptyMessage: 'Restore the class to let students join.',
    columns: {
      name: 'Name',
      level: 'Level',
      completedCount: 'Done',
      lastActiveAt: 'Last active',
      status: 'Assignment',
    },
    sortBy: column => `Sort by ${column}`,
    sortedBy: (column, isDescending) =>
      `Sorted by ${column}, ${isDescending ? 'descending' : 'ascending'}`,
    summary: (level, completedCount, lastActive) =>
      `Level ${level} · ${completedCount} done · ${lastActive}`,
    delayed: 'Locked out',
    newReports: count => `${countOf(count, 'report')} to look at`,
  },

  lastActive: {
    never: 'not yet',
    now: 'now',
    today: 'today',
    days: count => countOf(count, 'day'),
    weeks: count => countOf(count, 'week'),
  },

  pending: {
    title: count => `${count} waiting to join`,
    hint: 'Approve only people you know.',
    approve: name => `Approve ${name}`,
    approved: name => `${name} is in the class`,
    decline: name => `Decline ${name}`,
    declined: name => `You declined ${name}'s request`,
  },

  student: {
    title: 'Student',
    options: 'Student options',
    missing: {
      title: 'No longer in this class',
      message: 'They keep their account and designs.',
      action: 'Back to the class',
    },
    tabs: {
      designs: 'Designs',
      submissions: 'Handed in',
      posts: 'Posts',
      mazes: 'Mazes',
      comments: 'Comments',
    },
    empty: {
      designs: {
        title: 'No designs yet',
        message: 'Designs made or changed since joining appear here.',
      },
      submissions: {
        title: 'Nothing handed in yet',
        message: 'Each challenge appears here with its goals and reflection.',
      },
      posts: {
        title: 'No posts yet',
        message: 'Designs shared with the class appear here.',
      },
      mazes: {
        title: 'No mazes yet',
        message: 'Mazes published to the class appear here.',
      },
      comments: {
        title: 'No comments yet',
        message: "Comments on the class's designs appear here.",
      },
    },
    view: title => `See ${title} in 3D`,
    viewChip: '3D',
    viewerTitle: 'In 3D',
    madeBy: name => `By ${name}`,
    goalCount: (metCount, count) => `${metCount} of ${count} goals`,
    playCount: count => countOf(count, 'play'),
    reflection: 'Reflection',
    designUnavailable:
      'The design was deleted, or is a remix from another class.',
    commentedOn: title =>
      title ? `On ${title}` : "On a design that isn't shared",
    editLabel: 'Private label',
    labelSheet: {
      title: 'Private label',
      label: 'Label',
      placeholder: 'For example, Amira K.',
      hint: "In the app, only you see it. It's also on their printed card.",
      submit: 'Save label',
    },
    labelTooLong: maxLength =>
      `Keep the label to ${maxLength} characters or fewer.`,
    remove: 'Remove from class',
    confirmRemove: name => ({
      title: `Remove ${name}?`,
      message:
        'They keep their account and designs, but leave the class gallery. You will no longer see their work. To stop them joining again, close joining or make a new code.',
      confirm: 'Yes, remove',
      cancel: 'Keep in class',
    }),
    removed: name => `${name} has left the class`,
  },

  signInHelp: {
    title: 'Help signing in',
    pictures: 'Pictures, in this order',
    delayed: 'Too many wrong tries, so signing in is paused.',
    clearDelay: 'Let them try now',
    delayCleared: 'They can try again now',
    managedElsewhere:
      "This student's first teacher looks after their sign-in. Ask that teacher for the maker code or new pictures.",
    archived:
      "This class is archived, so it can't help with signing in. The student's first current teacher can. If they have none, restore this class.",
    needsReset: "The pictures can't be shown. Choose new ones below.",
    reset: 'Choose new pictures',
    confirmReset: {
      message:
        'The old pictures and printed card stop working, and the student is signed out.',
      confirm: 'Yes, choose new ones',
      cancel: 'Keep these',
    },
    resetDone: 'The new pictures are ready',
  },

  hiding: {
    hide: 'Hide',
    restore: 'Restore',
    hiddenChip: 'Hidden',
    options: 'Teacher options',
    hideOption: {
      design: 'Hide this post',
      maze: 'Hide this maze',
      comment: 'Hide this comment',
    },
    confirmHide: {
      title: 'Hide this from the class?',
      message:
        'The student is told kindly and keeps their work. You can restore it from their page in your class.',
      confirm: 'Yes, hide it',
      cancel: 'Leave it',
    },
    hidden: 'Hidden from the class',
    restored: 'The class can see it again',
  },

  reports: {
    title: 'Reports',
    emptyTitle: 'All clear',
    emptyMessage:
      "When someone reports a post, a maze or a comment from your class, it appears here. Shapeshore's moderators check every report too.",
    targets: {
      design: 'Post',
      entry: 'Competition entry',
      maze: 'Maze',
      comment: 'Comment',
    },
    by: (target, name) => `${target} by ${name}`,
    reportedBy: name => `Reported by ${name ?? 'someone outside the class'}`,
    seenChip: 'Seen',
    markSeen: 'Seen it',
    markedSeen: 'Marked as seen',
  },
};
