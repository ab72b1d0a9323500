export const notifications = {
  title: 'Notifications',
  open: count => (count > 0 ? `Notifications, ${count} new` : 'Notifications'),
  unread: 'New',
  /** `names` holds the first of `count` makers. */
  actors([firstName = 'Someone', secondName], count) {
    if (count <= 1) {
      return firstName;
    }
    if (count === 2) {
      return `${firstName} and ${secondName ?? '1 other'}`;
    }
    return `${firstName} and ${count - 1} others`;
  },
  // Odd entries are shown in bold.
  sentences: {
    like: (actors, title) => ['', actors, ' liked ', title],
    comment: (actors, title) => ['', actors, ' commented on ', title],
    remix: (actors, title) => ['', actors, ' remixed ', title],
    featured: (actors, title) => ['', title, ' is in Featured!'],
    removed: (actors, title) => ['', title, ' was taken out of the gallery'],
    removedComment: () => ['', 'Your comment', ' was taken down'],
    hidden: (actors, title) => ['Your teacher has hidden ', title, ' for now'],
    hiddenComment: () => ['Your teacher has hidden ', 'your comment'],
    restored: (actors, title) => ['', title, ' is back in the gallery!'],
    restoredComment: () => ['', 'Your comment', ' is back'],
    removedMaze: (actors, title) => [
      '',
      title,
      ' was taken out of the Game Zone',
    ],
    hiddenMaze: (actors, title) => [
      'Your teacher has hidden ',
      title,
      ' for now',
    ],
    restoredMaze: (actors, title) => ['', title, ' is back in the Game Zone!'],
    friend_request: actors => ['', actors, ' wants to be your friend'],
    friend_accepted: actors => ['', actors, ' is now your friend!'],
    maze_challenge: (actors, title) => [
      '',
      actors,
      ' challenged you to ',
      title,
    ],
    maze_challenge_played: (actors, title) => [
      '',
      actors,
      ' raced you on ',
      title,
    ],
    maze_challenge_beaten: (actors, title) => [
      '',
      actors,
      ' beat your time on ',
      title,
    ],
    student_joined: (actors, title) => ['', actors, ' joined ', title],
    student_joined_elsewhere: (actors, title) => [
      '',
      actors,
      ' from ',
      title,
      ' joined another teacher’s class',
    ],
    join_requested: (actors, title) => ['', actors, ' asked to join ', title],
    join_approved: (actors, title) => ['Welcome to ', title, '!'],
    assignment: (actors, title) => ['', actors, ' set a challenge: ', title],
    feedback: (actors, title) => ['', actors, ' sent you a note about ', title],
    competition_closed: (actors, title) => [
      'Entries for ',
      title,
      ' have closed',
    ],
    competition_result: (actors, title) => [
      'The results of ',
      title,
      ' are out!',
    ],
    competitionWin: (actors, title, place) => [
      'You won ',
      place,
      ' in ',
      title,
      '!',
    ],
    removedEntry: (actors, title) => [
      'Your entry for ',
      title,
      ' was taken down',
    ],
    hiddenEntry: (actors, title) => [
      'Your teacher has hidden your entry for ',
      title,
    ],
    restoredEntry: (actors, title) => ['Your entry for ', title, ' is back!'],
  },
  untitled: 'A design',
  details: {
    competition_closed: 'Judging has started.',
    competition_result: 'Thank you for taking part. Come and see the winners.',
    competitionWin: 'Come and see yourself on the podium.',
    removedEntry: 'It didn’t fit the community rules.',
    hiddenEntry: 'That’s OK. You can ask your teacher about it.',
    featured: 'We loved it, so we picked it for everyone to see.',
    removed: 'It didn’t fit the community rules. It’s still in your Workshop.',
    removedComment:
      'It didn’t fit the community rules. Kind words are always welcome.',
    hidden: 'It’s safe in your Workshop. You can ask your teacher about it.',
    hiddenComment: 'That’s OK. You can ask your teacher about it.',
    removedMaze: 'It didn’t fit the community rules. You can build a new one.',
    hiddenMaze: 'It’s safe in My Games. You can ask your teacher about it.',
    maze_challenge: 'Can you beat their time?',
    maze_challenge_played: 'You’re still ahead!',
    maze_challenge_beaten: 'Time for a rematch?',
    student_joined_elsewhere: 'If you didn’t expect this, ask them about it.',
    join_requested: 'Open the class to let them in.',
    join_approved: 'See what your class has made in the Gallery.',
  },
  quote: body => `“${body}”`,
  loadMore: 'Show older',
  offline: 'New ones will arrive when you’re back online.',
  empty: {
    title: 'All quiet on the shore',
    message:
      'Share a design, and its likes, comments and remixes will show up here.',
    action: 'Open my Workshop',
  },
  error: {
    title: 'We couldn’t load your notifications',
    message: 'Nothing is lost. Please try again.',
    offlineMessage: 'Connect to the internet to see them.',
  },
};
