const countOf = (count, noun) => `${count} ${count === 1 ? noun : `${noun}s`}`;

export const mazeRun = {
  run: 'Run!',
  send: 'Send',
  sendLabel: 'Send to a friend',
  playCount: count => countOf(count, 'play'),
  instructions: 'Swipe or use the arrows to reach the portal!',
  offline: "You can still run. We'll send your time when you're online.",
  stats: {
    none: '–',
    ratings: count => (count > 0 ? countOf(count, 'rating') : 'No ratings'),
    record: 'Record',
    myBest: 'Your best',
    coins: 'Coins',
    rank: 'Your place',
    rankValue: rank => `No. ${rank}`,
  },
  headlines: {
    finished: 'You made it!',
    personalBest: 'New personal best!',
    refused: "This run didn't count",
    challengeBeaten: 'Challenge beaten!',
  },
  challenge: {
    title: name => `${name} challenges you!`,
    message: time => `Can you beat ${time}?`,
    beaten: {
      title: name => `You beat ${name}'s challenge`,
      message: time => `The time to beat was ${time}.`,
    },
    missed: {
      title: () => 'Not this time',
      message: time => `The time to beat is ${time}. Have another go!`,
    },
    rematch: 'Rematch',
  },
  upload: {
    waiting:
      "Your time is safe on this device. We'll send it as soon as we can.",
    unsaved: "This device couldn't save your time. Try again before you leave.",
    retry: 'Send my time now',
  },
  rating: {
    title: 'How fun was this maze?',
    stars: count => countOf(count, 'star'),
    rated: count => `You gave it ${countOf(count, 'star')}`,
  },
  leaderboard: {
    title: 'Fastest times',
    me: 'You',
    row: (rank, name, time) => `Number ${rank}, ${name}, ${time}`,
    showMore: 'Show more times',
    empty: 'No times yet. Yours could be the first!',
    failed: "The times didn't load.",
    reload: 'Load the times',
  },
  options: {
    report: 'Report maze',
    remove: 'Remove maze',
    removed: 'Maze removed',
    confirmRemove: {
      title: 'Remove this maze?',
      message:
        'It disappears for everyone and its maker is told. It can never be published again.',
      confirm: 'Remove',
      cancel: 'Keep it',
    },
  },
  unavailable: {
    title: "This maze isn't here any more",
    message: 'There are lots of other mazes to run in the Game Zone.',
    action: 'Find another maze',
  },
  loadFailure: {
    title: "This maze didn't load",
    message: 'Something went wrong on our side. Please try again.',
    offlineMessage: 'Connect to the internet to run it.',
  },
  runAgain: 'Run again',
  coinCount: (count, totalCount) => `${count} of ${totalCount} coins`,
  player: {
    go: 'Go!',
    timer: 'Time',
    timeToBeat: time => `Time to beat ${time}`,
    quit: 'Stop running',
    leave: 'Leave the maze',
    showFirstPerson: "See through your hero's eyes",
    showTopDown: 'See from above',
    running: 'Running',
    position: (row, column, directions) =>
      `Row ${row}, column ${column}. You can go ${directions.join(' or ')}.`,
    controls: {
      up: 'Go up',
      right: 'Go right',
      down: 'Go down',
      left: 'Go left',
    },
    relativeControls: {
      up: 'Go forward',
      right: 'Turn right',
      down: 'Turn around',
      left: 'Turn left',
    },
    quitSheet: {
      title: 'Stop this run?',
      message: "The clock is still ticking. If you stop, this run won't count.",
      confirm: 'Stop',
      cancel: 'Keep running',
    },
    interrupted: {
      title: 'Welcome back!',
      message:
        'A run stops when you leave the app, so that times are fair for everyone. Ready for another go?',
    },
    expired: {
      title: 'Time for a breather',
      message:
        'A run can last for an hour, or 5,000 steps. Ready for a fresh start?',
    },
  },
};
