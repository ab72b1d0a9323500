const formatNumber = number => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
const formatXp = xp => `${formatNumber(xp)} XP`;

export const progress = {
  formatNumber,
  xp: formatXp,
  xpGain: xp => `+${formatXp(xp)}`,
  xpToLevel: (xp, level) => `${formatXp(xp)} to level ${level}`,
  pendingXp: xp => `+${formatXp(xp)} on its way`,
  earnXp: 'Earn XP',
  findChallenge: 'Find a challenge',
  toasts: {
    xpAwarded: {
      first_save: xp => `+${xp} XP for a new design!`,
      challenge: xp => `+${xp} XP for your challenge!`,
      competition: xp => `+${xp} XP for your entry!`,
      maze: xp => `+${xp} XP for your new maze!`,
    },
    levelReached: (xp, level) => `+${xp} XP. You reached level ${level}!`,
    badgeEarned: name => `New badge: ${name}!`,
    badgesEarned: (name, otherCount) =>
      `New badges: ${name} and ${otherCount} more!`,
  },
  rewards: {
    types: {
      title: 'Title',
      decoration: 'For your island',
      tool: 'Tool',
      accessory: 'For your hero',
    },
    newTypes: {
      title: 'New title',
      decoration: 'New on your island',
      tool: 'New tool',
      accessory: 'New for your hero',
    },
    tryTool: 'Try it',
    tryAccessory: 'Try it on',
    seeDecoration: 'See it',
  },
  levelUp: {
    heading: level => `Level ${level}!`,
    oneLevel: name => `Well done, ${name}!`,
    severalLevels: count => `Wow, ${count} levels at once!`,
    rewardList: 'Your new rewards',
    keepGoing: 'Keep going',
  },
  levels: {
    title: 'Levels',
    history: 'XP history',
    currentPosition: level => `You are on level ${level}`,
    unlocked: 'Unlocked',
    xpToGo: xp => `${formatXp(xp)} to go`,
    describeLevel: (level, name, status) =>
      `Level ${level}, ${name}, ${status}`,
    describeBonus: (level, name) => `Bonus at level ${level}, ${name}`,
    finale: {
      title: 'And beyond',
      message: 'The levels never stop.',
      reachedMessage: 'How high can you go?',
    },
  },
  profile: {
    title: 'Me',
    settings: 'Settings',
    changeHero: 'Change your hero',
    chooseHero: 'Choose your hero',
    hero: number => `Hero ${number}`,
    done: 'Done',
    totals: { xp: 'XP earned', stars: 'Stars', challenges: 'Challenges' },
    describeTotal: (label, value) => `${label}: ${value}`,
    unknownTotal: '–',
    loadFailed: 'We couldn’t load this. Your progress is safe.',
    loadOffline: 'This will appear when you’re back online.',
    challenges: {
      title: 'My challenges',
      empty: 'Meet every goal in a challenge to win your first star.',
      starred: 'won a star',
      done: 'done',
      describe: (title, status) => `${title}, ${status}`,
    },
    badges: {
      title: 'Badges',
      count: (count, total) => `${formatNumber(count)} of ${total}`,
      earned: 'Earned',
      earnedOn: date => `Earned on ${date.format('D MMMM YYYY')}`,
      howToEarn: 'How to earn it',
      howEarned: 'How you earned it',
      describe: (name, status) => `${name} badge, ${status}`,
      build: 'Start building',
    },
  },
  history: {
    title: 'XP history',
    today: 'Today',
    yesterday: 'Yesterday',
    dayThisYear: date => date.format('dddd D MMMM'),
    dayOtherYear: date => date.format('D MMMM YYYY'),
    time: date => date.format('h:mm a'),
    reasons: {
      first_save: 'New design',
      competition: 'Competition entry',
      challenge: 'Challenge',
      maze: 'New maze',
    },
    loadMore: 'Load earlier XP',
    otherReason: 'Bonus',
    pendingMessage: 'It counts once your work has uploaded.',
    firstSaves: {
      title: 'New designs today',
      count: (count, cap) => `${count} of ${cap}`,
      unused: cap => `Your first ${cap} new designs each day earn XP.`,
      belowCap: count =>
        count === 1
          ? '1 more new design can earn XP today.'
          : `${count} more new designs can earn XP today.`,
      atCap:
        'What a busy day! New designs earn XP again tomorrow. You can keep building, and challenges still give XP.',
    },
    empty: {
      title: 'Your XP story starts here',
      message:
        'Save a new design or hand in a challenge to earn your first XP.',
    },
    error: {
      title: 'We couldn’t load your XP',
      message: 'Your XP is safe. Please try again.',
      offlineMessage:
        'Your XP is safe. It will appear when you’re back online.',
    },
  },
};
