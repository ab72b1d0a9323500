import dayjs from 'dayjs';

const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
const formatDay = date => dayjs(date).format('ddd D MMM');
const formatChoices = names => names.join(' or ').toLowerCase();

function formatRange({ min, max }) {
  if (min && max) {
    return min === max ? `Exactly ${min}` : `${min} to ${max}`;
  }
  return min ? `At least ${min}` : `At most ${max}`;
}

const formatCountRange = (rule, noun) =>
  `${formatRange(rule)} ${noun}${(rule.max ?? rule.min) === 1 ? '' : 's'}`;

const listStates = {
  loadMore: 'Show more',
  offline: 'This list may be out of date.',
  error: {
    title: "We couldn't load this",
    message: 'Please try again.',
    offlineMessage: 'Connect to the internet to see it.',
  },
};

const suspensionReasons = {
  unkind: 'Being unkind',
  unsuitable: 'Not right for children',
  personal_info: 'Sharing private details',
  unfair: 'Copying or unfair play',
  account_safety: 'Someone else may be using it',
};

const targetNouns = {
  design: 'design',
  comment: 'comment',
  maze: 'maze',
  entry: 'competition entry',
  competition: 'competition',
  class: 'class',
  user: 'account',
  assignment: 'assignment',
  challenge: 'challenge',
};

/** By action, or by `action:targetType` where the target changes the meaning. */
const auditSentences = {
  dismiss: target => `Dismissed the reports about ${target}`,
  remove: target => `Removed ${target}`,
  'remove:user': target => `Removed ${target} from a class`,
  feature: target => `Featured ${target}`,
  unfeature: target => `Took ${target} out of Featured`,
  hide: target => `Hid ${target}`,
  restore: target => `Restored ${target}`,
  create: target => `Created ${target}`,
  rename: target => `Renamed ${target}`,
  archive: target => `Archived ${target}`,
  open_joining: target => `Opened joining for ${target}`,
  close_joining: target => `Closed joining for ${target}`,
  rotate_join_code: target => `Made a new join code for ${target}`,
  approve: target => `Let ${target} into a class`,
  label: target => `Changed the private label of ${target}`,
  reset_pictures: target => `Gave new pictures to ${target}`,
  clear_login_delay: target => `Let ${target} try signing in again`,
  assign: target => `Set ${target}`,
  change_due_date: target => `Moved the due date of ${target}`,
  withdraw: target => `Withdrew ${target}`,
  'withdraw:entry': target => `Took back the place of ${target}`,
  send_feedback: target => `Sent feedback on ${target}`,
  edit: target => `Edited ${target}`,
  award: target => `Gave a place to ${target}`,
  announce: target => `Announced the winners of ${target}`,
  schedule: (target, date) => `Scheduled ${target} for ${formatDay(date)}`,
  suspend: (target, reason) =>
    `Suspended ${target}: ${suspensionReasons[reason].toLowerCase()}`,
  lift_suspension: target => `Lifted the suspension of ${target}`,
  delete: target => `Deleted ${target}`,
  export_data: target => `Downloaded the data of ${target}`,
  enable_push: target => `Allowed push notifications for ${target}`,
  disable_push: target => `Turned off push notifications for ${target}`,
};

export const admin = {
  roles: { maker: 'Maker', teacher: 'Teacher', moderator: 'Moderator' },

  home: {
    title: 'Moderation',
    reports: { title: 'Reports', message: 'Designs, mazes and comments' },
    competitions: {
      title: 'Competitions',
      label: 'Manage competitions',
      message: 'Plan themes and pick winners',
    },
    calendar: { title: 'Calendar', message: 'Write and schedule challenges' },
    accounts: { title: 'Accounts', message: 'Find, suspend or help someone' },
    audit: { title: 'Audit log', message: 'Who did what, and when' },
    judgingCount: count => `${count} to judge`,
    suspendedCount: count => `${count} suspended`,
  },

  calendar: {
    title: 'Calendar',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    goToDate: 'Go to a date',
    week: (startDate, endDate) =>
      `${dayjs(startDate).format('D MMM')} – ${dayjs(endDate).format(
        'D MMM YYYY',
      )}`,
    day: (date, isToday) => `${isToday ? 'Today · ' : ''}${formatDay(date)}`,
    startedCount: count => `${count} started`,
    emptyDay: 'Nothing chosen yet',
    emptyDayHint: 'Shapeshore picks one a week ahead.',
    emptyPastDay: 'No challenge',
    replace: 'Choose another',
    library: 'All challenges',
  },

  library: {
    title: 'All challenges',
    titleFor: date => `For ${formatDay(date)}`,
    search: 'Search challenges',
    edited: 'By a moderator',
    create: 'New challenge',
    preview: 'Preview',
    edit: 'Edit',
    copy: 'Start a new one from this',
    schedule: date => `Use on ${formatDay(date)}`,
    scheduled: date => `Scheduled for ${formatDay(date)}`,
    replacing: count =>
      `${formatCount(
        count,
        'maker',
      )} started this day's challenge. They can still finish it and earn its XP.`,
    noMatch: {
      title: 'No challenge matches',
      message: 'Try another word, or write a new one.',
    },
    ...listStates,
  },

  preview: {
    end: 'A maker starts building here.',
  },

  form: {
    create: 'New challenge',
    edit: 'Edit challenge',
    editNotice:
      'Makers see your changes straight away. Work already handed in keeps its results and XP.',
    sections: {
      brief: 'The brief',
      person: 'Who needs help?',
      goals: 'Goals',
      ideas: 'Ideas and hints',
      teaching: 'For teachers',
    },
    title: 'Title',
    brief: 'Brief',
    briefHint: 'The situation and the task, for a seven-year-old.',
    curriculumTag: 'Topic',
    module: 'Tool',
    moduleLocked: 'Makers may have started this one, so its tool is fixed.',
    difficulty: 'Difficulty and XP',
    difficultyChoice: (name, xp) => `${name} · ${xp} XP`,
    changeIllustration: 'Choose a picture',
    changePortrait: 'Choose a person',
    personLabel: 'Their role',
    personLabelHint: 'Such as "The librarian". Never a real name.',
    quote: 'What they say',
    problem: 'Their need, in one sentence',
    idea: number => `Idea ${number}`,
    ideaIcon: number => `Icon for idea ${number}`,
    hint: 'How to start building',
    testPrompt: 'How to test it',
    exportScale: 'Printed size of one block',
    exportScaleUnit: 'mm',
    exportScaleError: 'Please use a number from 0.1 to 100.',
    learningObjective: 'Learning objective',
    question: number => `Discussion question ${number}`,
    defaultTopic: 'Inventions',
    defaultObjective:
      "Design something for another person's need, and test it against clear goals.",
    defaultQuestions: [
      'Who is your design for, and what do they need?',
      'Which goal was the hardest to meet?',
      'What would you change next time?',
    ],
    required: 'Please fill this in.',
    tooLong: maxLength => `Please use up to ${maxLength} characters.`,
    incomplete: 'Some parts need another look. They are marked in red.',
    save: 'Save',
    saveAndSchedule: 'Schedule',
    saved: 'Challenge saved',
    confirmDiscard: {
      title: 'Leave without saving?',
      message: 'Your changes to this challenge will be lost.',
      confirm: 'Leave',
      cancel: 'Keep editing',
    },
  },

  goal: {
    add: 'Add a goal',
    edit: 'Edit goal',
    editLabel: goalText => `Edit goal: ${goalText}`,
    removeLabel: goalText => `Remove goal: ${goalText}`,
    done: 'Use this goal',
    countHint: 'Three to five. A maker who meets them all earns a star.',
    countError: 'A challenge needs three to five goals.',
    unsupported: "This tool can't check this goal. Change it or remove it.",
    type: 'What is checked',
    text: 'What the maker reads',
    selfChecked: 'The maker ticks it',
    checks: sentence => `Checked: ${sentence}`,
    types: {
      manual: 'Maker ticks it',
      size: 'Size',
      voxelCount: 'Blocks',
      colorCount: 'Colours',
      connected: 'One piece',
      flatBase: 'Flat base',
      staticStability: 'Stands up',
      mirrorSymmetry: 'Symmetry',
      throughHole: 'A hole',
      openCavity: 'A hollow',
      clearSpan: 'A gap under it',
      shapeCount: 'Shapes',
      shapeKindCount: 'Kinds of shape',
      shapeUsed: 'One shape',
      hasText: 'Words',
      partUsed: 'A part',
      colorUsed: 'A colour',
      accessoryCount: 'Extras',
    },
    parameters: {
      axis: 'Direction',
      shape: 'Shape',
      kind: 'Part of the character',
      partIds: 'Any one of these',
      colorIds: 'Any one of these',
      min: 'At least',
      max: 'At most',
      minArea: 'Blocks on the floor',
      minSize: 'Blocks across',
      minWidth: 'Blocks across',
      minDepth: 'Blocks deep',
      minLength: 'Blocks long',
      minHeight: 'Blocks high',
    },
    axes: { height: 'Tall', length: 'Long', width: 'Wide' },
    shapes: {
      cube: 'Cube',
      sphere: 'Sphere',
      cylinder: 'Cylinder',
      cone: 'Cone',
      torus: 'Torus ring',
    },
    units: { blocker: 'blocks', shaper: 'mm', character: 'mm' },
    numberError: max => `Use a whole number from 1 to ${max}.`,
    rangeEmpty: 'Fill in one or both.',
    rangeReversed: "This can't be less than At least.",
    choiceEmpty: 'Choose at least one.',
    /** By rule type. `names` holds the words for the rule's unit and choices. */
    sentences: {
      size: (rule, names) =>
        `${formatRange(rule)} ${names.unit} ${formatChoices(names.choices)}`,
      voxelCount: rule => formatCountRange(rule, 'block'),
      colorCount: rule => formatCountRange(rule, 'colour'),
      connected: () => 'All in one piece',
      flatBase: rule => `${formatCount(rule.minArea, 'block')} on the floor`,
      staticStability: () => 'Stands by itself',
      mirrorSymmetry: () => 'The same on both sides',
      throughHole: rule => `A hole ${rule.minSize} by ${rule.minSize}`,
      openCavity: rule =>
        `A space ${rule.minWidth} by ${rule.minWidth} and ${rule.minDepth} deep`,
      clearSpan: rule =>
        `A gap ${rule.minLength} long and ${rule.minHeight} high`,
      shapeCount: rule => formatCountRange(rule, 'shape'),
      shapeKindCount: rule => `${formatCountRange(rule, 'kind')} of shape`,
      shapeUsed: (rule, names) =>
        formatCountRange(rule, formatChoices(names.choices)),
      hasText: () => 'Has words on it',
      partUsed: (rule, names) =>
        `${names.kind}: ${formatChoices(names.choices)}`,
      colorUsed: (rule, names) =>
        `${names.kind} in ${formatChoices(names.choices)}`,
      accessoryCount: rule => formatCountRange(rule, 'extra'),
    },
  },

  accounts: {
    title: 'Accounts',
    search: 'Name, email or code',
    suspended: 'Suspended',
    classAccount: 'Class account',
    empty: {
      title: 'Nobody is suspended',
      message: 'Search by name, email, maker code or friend code.',
    },
    noMatch: {
      title: 'No account matches',
      message: 'Check the spelling. A code has to be typed in full.',
    },
    ...listStates,
  },

  account: {
    title: 'Account',
    open: name => `Manage ${name}'s account`,
    missing: {
      title: 'This account has gone',
      message: 'It was deleted, with everything in it.',
    },
    level: level => `Level ${level}`,
    email: 'Email',
    friendCode: 'Friend code',
    joined: 'Joined',
    date: time => dayjs(time).format('D MMMM YYYY'),
    suspendedSince: time => `Suspended on ${formatDay(time)}`,
    reasons: suspensionReasons,
    openProfile: 'Shared designs',
    openHistory: 'History',
    hasTeacher: 'Their teacher can give them new sign-in pictures.',
    suspend: 'Suspend',
    suspendTitle: name => `Suspend ${name}?`,
    suspendMessage:
      'They are signed out everywhere and told the reason. What they shared is hidden until you lift it. None of their work is deleted.',
    reason: 'Reason',
    confirmSuspend: 'Suspend account',
    suspendedToast: 'Account suspended',
    lift: 'Lift suspension',
    liftedToast: 'Suspension lifted',
    resetPictures: 'New pictures',
    resetMessage:
      'This maker has no teacher. Go on only if you are sure who is asking: whoever has the new pictures can sign in. The old ones stop working.',
    confirmReset: 'Make new pictures',
    loginCode: 'Their maker code',
    loginCodeHint: 'They sign in with it and these pictures, in order.',
    resetDone: 'Pass these on now. They are not shown again.',
  },

  audit: {
    title: 'Audit log',
    filter: 'Kind of action',
    categories: {
      all: 'All',
      content: 'Content',
      accounts: 'Accounts',
      challenges: 'Challenges',
      competitions: 'Competitions',
      classes: 'Classes',
    },
    about: name => `By or about ${name}`,
    deletedActor: 'A deleted account',
    time: time => dayjs(time).format('D MMM YYYY, HH:mm'),
    sentence({ action, targetType, targetName, detail }) {
      const noun = targetNouns[targetType];
      const named =
        targetType === 'user' ? targetName : `the ${noun} “${targetName}”`;
      const unnamed = `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;
      const describe =
        auditSentences[`${action}:${targetType}`] ??
        auditSentences[action] ??
        (target => `Changed ${target}`);
      return describe(targetName ? named : unnamed, detail);
    },
    empty: {
      title: 'Nothing here yet',
      message: "Moderators' and teachers' actions are listed as they happen.",
      action: 'Show all kinds',
    },
    ...listStates,
  },
};
