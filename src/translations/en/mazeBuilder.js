const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;

export const mazeBuilder = {
  defaultTitle: number => `My maze ${number}`,
  limitReached: limit =>
    `You have ${limit} mazes, the most there is room for. Delete one first.`,
  notFound: {
    title: 'This maze has gone',
    message: "It isn't in My Games any more.",
  },
  board: (width, height) => `Maze, ${width} squares across and ${height} down`,
  dimensions: (width, height) => `${width} × ${height}`,
  saveStatus: { new: 'New maze' },
  rename: {
    title: 'Name your maze',
    label: 'Maze name',
    empty: 'Give your maze a name.',
  },
  saveFailure: {
    notice: "Your maze couldn't be saved. This device may be full.",
    title: "Your maze isn't saved",
  },
  tools: {
    group: 'Tools',
    wall: 'Wall',
    erase: 'Erase',
    start: 'Start',
    exit: 'Exit',
    coin: 'Coin',
  },
  generate: 'Surprise me',
  tryMaze: 'Try your maze',
  hints: {
    wall: 'Drag your finger to draw walls',
    erase: 'Drag over walls and coins to rub them out',
    start: 'Tap where runners begin',
    exit: 'Tap where runners finish',
    coin: 'Tap to add a coin, or to take it away',
    generated: 'Now make it your own!',
    zoom: 'Pinch to zoom. Move with two fingers',
    coinOnWall: 'Coins go on an empty square',
    coinLimit: limit => `There is room for ${limit} coins`,
    testRunFinished: 'You did it! Your maze is ready to publish',
  },
  reachability: {
    exitOpen: stepCount => `Exit in ${count(stepCount, 'step')}`,
    exitBlocked: 'Exit is blocked',
    coins: coinCount => count(coinCount, 'coin'),
    coinsBlocked: coinCount => `${count(coinCount, 'coin')} blocked`,
  },
  size: {
    action: 'Size',
    title: 'How big?',
    presets: { small: 'Small', medium: 'Medium', large: 'Large', huge: 'Huge' },
    width: { label: 'Across', decrease: 'Narrower', increase: 'Wider' },
    height: { label: 'Down', decrease: 'Shorter', increase: 'Taller' },
    cropped: 'Part of your maze will be cut off.',
    intact: 'Everything you built fits.',
    submit: 'Use this size',
  },
  theme: {
    action: 'Look',
    title: 'Pick a look',
    names: { hedge: 'Garden', castle: 'Castle', space: 'Space' },
  },
  publish: {
    action: 'Publish',
    noPath: {
      title: 'No path from start to exit',
      message:
        'Runners would get stuck! Erase a wall to open a way to the flag.',
      action: 'Keep building',
    },
    testRun: {
      title: 'Run it first!',
      message: 'Reach the exit once to show it can be done.',
      coinsBlocked: coinCount =>
        `Nobody can reach ${coinCount} of your coins. You can still publish.`,
      action: 'Start test run',
    },
    noClassMessage:
      'Your mazes are shared with your class. Ask your teacher or a grown-up for a class code.',
    form: {
      title: 'Publish your maze',
      testRunTime: time => `Test run: ${time}`,
      immutable:
        "Once it's published, it can't be changed. You can always edit a copy.",
      audienceMessage: name =>
        `It goes in the Game Zone, with your maker name, ${name}.`,
      submit: 'Publish maze',
    },
    queued: {
      title: 'Ready to publish!',
      message: 'It will be published as soon as we can reach the internet.',
    },
    success: {
      title: 'Your maze is published!',
      message: 'Makers everywhere can run it now.',
      classMessage: 'Your class can run it now.',
      play: 'Play it',
    },
  },
  list: {
    newMaze: 'New maze',
    plays: playCount => count(playCount, 'play'),
    rating: average => `${average.toFixed(1)} stars`,
    statuses: {
      draft: 'Draft',
      shared: 'Published',
      hidden: 'Hidden',
      removed: 'Removed',
      waiting: 'Waiting',
      hiding: 'Hiding',
    },
    descriptions: {
      draft: 'Only you can see it.',
      shared: 'Everyone on Shapeshore can run it.',
      sharedWithClass: 'Only your class and your teacher can run it.',
      hidden: 'Nobody can run it. Its times and stars are kept.',
      hiddenByTeacher:
        'Your teacher has hidden this one. Talk to them about it.',
      removed:
        "Our team took it down because it didn't fit the community rules.",
      waiting: 'It will be published as soon as we can reach the internet.',
      hiding: 'Others can still run it until we can reach the internet.',
    },
    actions: {
      play: 'Play',
      edit: 'Keep building',
      editCopy: 'Edit a copy',
      rename: 'Rename',
      duplicate: 'Duplicate',
      hide: 'Hide',
      unhide: 'Show again',
      cancel: "Don't publish",
      delete: 'Delete',
    },
    hideRequested: 'Hiding your maze.',
    unhideRequested: 'Showing your maze again!',
    cancelled: "OK, it won't be published.",
    deleted: 'Maze deleted.',
    confirmDelete: {
      title: 'Delete this maze?',
      message: "It will be gone from all your devices. You can't undo this.",
      published: "Everyone's times and stars for it go too.",
      confirm: 'Delete',
      cancel: 'Keep it',
    },
    empty: {
      title: 'Build your first maze',
      message: 'Draw the walls, hide some coins, then race your friends.',
      action: 'Build a maze',
    },
    error: {
      title: "Your mazes couldn't be loaded",
      message: 'They are still safe. Please try again.',
    },
  },
};
