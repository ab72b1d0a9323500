const DAYS_IN_WEEK = 7;

export const challenges = {
  title: 'Challenges',
  doneCount: count => `${count} done`,
  today: 'Today',
  /** `date` is a dayjs object, `dayCount` days before today. */
  day: (date, dayCount) => {
    if (dayCount === 0) {
      return 'Today';
    }
    if (dayCount === 1) {
      return 'Yesterday';
    }
    const isThisWeek = dayCount > 1 && dayCount < DAYS_IN_WEEK;
    return date.format(isThisWeek ? 'dddd' : 'D MMM');
  },
  difficulties: { easy: 'Easy', medium: 'Medium', hard: 'Hard' },
  xpReward: xp => `+${xp} XP`,
  states: {
    not_started: 'Not started',
    in_progress: 'Building',
    done: 'Done',
    starred: 'Starred',
    pending: 'Waiting to upload',
    failed: 'Not handed in',
  },
  start: 'Start designing',
  keepBuilding: 'Keep building',
  keepBuildingOf: title => `Keep building ${title}`,
  seeResult: 'See how you did',
  retrySubmissionOf: title => `Try handing in ${title} again`,
  changeReflection: 'Change',
  changeReflectionOf: title => `Change my words for ${title}`,
  submissionFailed: "This couldn't be handed in",

  list: {
    pastTitle: 'More to try',
    filters: { all: 'All', todo: 'To do', done: 'Done' },
    completionFilter: 'Which challenges to show',
    moduleFilter: name => `Only ${name} challenges`,
    showAll: 'Show all',
    emptyFilter: {
      all: {
        title: 'Nothing here yet',
        message: 'A new challenge arrives every day.',
      },
      todo: {
        title: "You've done them all!",
        message: 'A new challenge arrives tomorrow.',
      },
      done: {
        title: 'None finished yet',
        message: 'Hand in a challenge to see it here.',
      },
    },
    offlineMessage: 'You can still build these.',
    todayDelayed: "Today's challenge is on its way. Pull down to check again.",
    todayMissing: "Today's challenge will be here when you're back online.",
    error: {
      title: "The challenges couldn't be loaded",
      message: 'Your work is safe. Please try again.',
    },
    offline: {
      title: "You're offline",
      message:
        'Go online once to get the challenges. After that, they work anywhere.',
    },
  },

  brief: {
    stepCaption: (number, name) => `Step ${number} · ${name}`,
    empathiseTitle: 'Who needs your help?',
    next: 'How can I help?',
    defineTitle: "What's the problem?",
    goalsTitle: 'Your goals',
    starHint: 'Meet every goal to earn a star.',
    ideateTitle: 'Pick an idea to build',
    ownIdea: 'My own idea',
    hintTitle: 'Hint',
    aboutSteps: 'About the five steps',
    error: {
      title: "This challenge couldn't be loaded",
      message: 'Your work is safe. Check that you are online and try again.',
    },
    missing: {
      title: "This challenge isn't here",
      message: 'There are lots more to try.',
      action: 'See the challenges',
    },
  },

  result: {
    starTitle: 'You earned a star!',
    doneTitle: 'Challenge done!',
    goalCount: (metCount, count) => `You met ${metCount} of ${count} goals.`,
    goalMet: text => `${text}: met`,
    goalUnmet: text => `${text}: not met`,
    pendingMessage: xp =>
      xp > 0
        ? `Your ${xp} XP will arrive when you're online.`
        : "It will be handed in when you're online.",
    designTitle: 'Your design',
    idea: label => `Idea: ${label}`,
    openDesign: 'Open my design',
    designMissing: "This design isn't in your Workshop any more.",
    reflectionTitle: 'What you thought',
  },

  teaching: {
    title: 'For teachers and parents',
    objective: 'Learning objective',
    questions: 'Questions to talk about',
    curriculum: 'Curriculum links',
    frameworks: {
      england: 'England, Design and Technology',
      australia: 'Australian Curriculum v9',
      ngss: 'NGSS (United States)',
    },
  },

  designThinking: {
    title: 'Think like a designer',
    linkCaption: 'Five steps to a great idea',
    introduction:
      'Designers make things that help people. They follow five steps, and you can too!',
    steps: {
      empathise: {
        title: 'Listen',
        description: 'Find out who needs help and how they feel.',
        example: 'Grandad says his pencils keep rolling away.',
      },
      define: {
        title: 'Name the problem',
        description: 'Say what is wrong in just a few words.',
        example: 'The pencils need somewhere to stand.',
      },
      ideate: {
        title: 'Dream up ideas',
        description: 'Think of lots of ways to help. Silly ideas count too!',
        example: 'A pot? A tower? A hedgehog with holes?',
      },
      prototype: {
        title: 'Build it',
        description: "Make your best idea. It doesn't have to be perfect.",
        example: 'You build a pot, bit by bit.',
      },
      test: {
        title: 'Try it out',
        description: 'Check if it works. Then make it even better.',
        example: 'It tips over, so you make the bottom wider.',
      },
    },
    repeat: {
      title: 'Keep trying',
      message: "If it doesn't work, go back a step. Real designers do!",
    },
    action: 'Try a challenge',
  },
};
