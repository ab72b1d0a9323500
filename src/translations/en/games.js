const countPlays = count => (count === 1 ? '1 play' : `${count} plays`);

export const games = {
  title: 'Game Zone',
  tabs: { play: 'Play', mine: 'My Games', challenges: 'Friends’ Challenges' },
  build: 'Build a maze',
  listsLabel: 'Maze lists',
  lists: {
    featured: 'Featured',
    new: 'New',
    popular: 'Popular',
    hardest: 'Hardest',
    class: 'Class',
  },
  card: {
    play: (title, author) => `Play ${title} by ${author}`,
    unrated: '–',
    rating: average => `${average} out of 5 stars`,
    plays: countPlays,
    bestTime: time => `best time ${time}`,
    myTime: time => `You ${time}`,
    finishRate: percent => `${percent}% finish`,
  },
  empty: {
    featured: {
      title: 'More mazes are on their way',
      message: 'Build one of your own while you wait.',
    },
    new: {
      title: 'No new mazes yet',
      message: 'Build one, and it will be the first here.',
    },
    popular: {
      title: 'A quiet week',
      message: 'The most played mazes of the last 7 days show up here.',
    },
    hardest: {
      title: 'No tough ones yet',
      message:
        'A maze needs 20 plays to join this list. The fewer runners finish it, the higher it goes.',
    },
    class: {
      title: 'No class mazes yet',
      message: 'Build a maze for your class to race.',
    },
  },
  playFeatured: 'Play a Featured maze',
  offline: 'These are the mazes you saw last.',
  error: {
    title: 'We couldn’t load the mazes',
    message: 'Your own mazes are safe. Please try again.',
    offlineMessage: 'Connect to the internet to play. You can still build!',
  },
  challenges: {
    incoming: {
      sent: name => `${name} challenged you`,
      played: name => `${name} is still ahead`,
      beaten: name => `You beat ${name}!`,
    },
    outgoing: {
      sent: name => `You challenged ${name}`,
      played: name => `You’re ahead of ${name}`,
      beaten: name => `${name} beat you`,
    },
    statuses: {
      waiting: 'Your turn',
      sent: 'Sent',
      played: 'Played',
      beaten: 'Beaten',
    },
    target: 'Time to beat',
    yourResult: 'Your time',
    theirResult: 'Their time',
    race: 'Race',
    runAgain: 'Run again',
    rematch: 'Rematch',
    describeAction: (action, title, name) => `${action}: ${title} with ${name}`,
    loadMore: 'Show older',
    offline: 'You can race when you’re back online.',
    empty: {
      title: 'Who’s the fastest?',
      message:
        'Finish a maze, then send it to a friend. They race a replay of your run!',
      play: 'Pick a maze',
    },
    error: {
      title: 'We couldn’t load your challenges',
      message: 'Nothing is lost. Please try again.',
      offlineMessage: 'Connect to the internet to see them.',
    },
  },
};
