import { character } from './character';

const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
const formatMore = (count, noun) =>
  `${count} more ${noun}${count === 1 ? '' : 's'}`;
const formatBlocks = count => formatCount(count, 'block');

const LARGER_WORDS = { height: 'taller', length: 'longer', width: 'wider' };
const SMALLER_WORDS = { height: 'lower', length: 'shorter', width: 'narrower' };
/** Above this, counting the unmatched blocks is no help. */
const MAX_LISTED_TWIN_COUNT = 6;
const SHAPE_NAMES = {
  cube: ['cube', 'cubes'],
  sphere: ['sphere', 'spheres'],
  cylinder: ['cylinder', 'cylinders'],
  cone: ['cone', 'cones'],
  torus: ['torus ring', 'torus rings'],
};
const MAX_SUGGESTION_COUNT = 3;

function formatSuggestions(names) {
  const words = names
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(name => name.toLowerCase());
  const lastWord = words.pop();
  return words.length > 0 ? `${words.join(', ')} or ${lastWord}` : lastWord;
}

export const goals = {
  progress: (metCount, goalCount) => `Goals ${metCount} of ${goalCount}`,
  goalStatus: (goalText, isMet, shortfall) =>
    `${goalText}: ${isMet ? 'done' : shortfall ?? 'not yet'}`,
  youDecide: 'You decide. Tap to tick',
  youTicked: 'You ticked this one',
  checking: 'Checking…',
  allMet: 'Every goal met. Hand it in!',
  unavailable: "Your goals can't be loaded just now. You can keep building.",
  size: ({ length, width, height }) =>
    `${length} long · ${width} wide · ${height} tall`,
  sizeMm: ({ length, width, height }) =>
    `${length} × ${width} mm · ${height} tall`,
  handIn: 'Hand in',
  keepBuilding: 'Keep building',
  submissionStates: {
    starred: 'Star earned',
    done: 'Handed in',
    pending: 'Waiting to hand in',
    otherDesign: 'Already done',
    failed: 'Not handed in yet',
  },
  /** By shortfall type. Each takes the shortfall. */
  shortfalls: {
    empty: () => null,
    sizeTooSmall: ({ amount, axis }) =>
      `${formatBlocks(amount)} ${LARGER_WORDS[axis]}`,
    sizeTooLarge: ({ amount, axis }) =>
      `${formatBlocks(amount)} ${SMALLER_WORDS[axis]}`,
    tooFewVoxels: ({ amount }) => `Add ${formatMore(amount, 'block')}`,
    tooManyVoxels: ({ amount }) => `Take away ${formatBlocks(amount)}`,
    tooFewColors: ({ amount }) => `Use ${formatMore(amount, 'colour')}`,
    tooManyColors: ({ amount }) =>
      `Paint over ${formatCount(amount, 'colour')}`,
    disconnected: ({ amount }) => `Join ${amount} pieces together`,
    baseTooSmall: ({ amount }) => `${amount} more on the floor`,
    floating: ({ amount }) =>
      amount === 1 ? 'A piece is floating' : `${amount} pieces are floating`,
    unbalanced: () => 'It tips! Widen the bottom',
    asymmetric: ({ amount }) =>
      amount > MAX_LISTED_TWIN_COUNT
        ? 'Make both sides match'
        : `${formatBlocks(amount)} ${amount === 1 ? 'needs' : 'need'} a twin`,
    holeMissing: () => 'Make a hole right through',
    holeTooSmall: () => 'Make the hole bigger',
    cavityMissing: () => 'Build a floor, then walls',
    cavityFloorMissing: () => 'Give it a floor inside',
    cavityTooNarrow: () => 'Make more room inside',
    cavityTooShallow: ({ amount }) => `Walls ${formatBlocks(amount)} taller`,
    spanMissing: () => 'Build two sides and a top',
    spanTooShort: ({ amount }) => `Sides ${formatBlocks(amount)} further apart`,
    spanTooLow: ({ amount }) => `Gap ${formatBlocks(amount)} higher`,
    tooSmallMm: ({ amount, axis }) => `${amount} mm ${LARGER_WORDS[axis]}`,
    tooLargeMm: ({ amount, axis }) => `${amount} mm ${SMALLER_WORDS[axis]}`,
    tooFewShapes: ({ amount }) => `Add ${formatMore(amount, 'shape')}`,
    tooManyShapes: ({ amount }) => `Take away ${formatCount(amount, 'shape')}`,
    shapeMissing: ({ amount, shape, hasSome }) =>
      `Add ${amount}${hasSome ? ' more' : ''} ${
        SHAPE_NAMES[shape][amount === 1 ? 0 : 1]
      }`,
    tooFewShapeKinds: ({ amount }) =>
      `Try ${formatMore(amount, 'kind')} of shape`,
    tooManyShapeKinds: ({ amount }) =>
      `Take away ${formatCount(amount, 'kind')} of shape`,
    textMissing: () => 'Tap Add, then Text',
    nothingLeft: () => 'The holes cut it all away',
    checkFailed: () => 'Too tricky to check. Try fewer shapes',
    partMissing: ({ kind, partIds }) =>
      `${character.categories[kind]}: ${formatSuggestions(
        partIds.map(partId => character.parts[kind][partId]),
      )}`,
    colorMissing: ({ colorIds }) =>
      `Try ${formatSuggestions(colorIds.map(id => character.colors[id]))}`,
    tooFewAccessories: ({ amount }) => `Add ${formatMore(amount, 'extra')}`,
  },
  brief: {
    open: 'Brief and hint',
    idea: 'Your idea',
    hint: 'Hint',
  },
  test: {
    title: 'Test your design',
    allMet: 'Every goal is met. That earns a star!',
    unmet: count => `${formatMore(count, 'goal')} for a star.`,
    checking: 'Checking your design…',
    next: 'It works!',
    handInAnyway: 'Hand in anyway',
    emptyTitle: 'Nothing to hand in yet',
    emptyMessage: module =>
      `Add some ${
        module === 'blocker' ? 'blocks' : 'shapes'
      } first. Then you can test your design and hand it in.`,
  },
  reflection: {
    title: 'How did it go?',
    prompt: 'Tap any that are true for you.',
    presets: {
      proud: "I'm proud of it",
      tried_again: 'I tried again',
      tricky: 'It was tricky',
      would_change: "I'd change a bit",
      helps_person: 'It will really help',
      learned: 'I learned a lot',
    },
    textLabel: 'Tell us more, if you like',
    textPlaceholder: 'Next time I would…',
    textLength: (length, maxLength) => `${length} / ${maxLength}`,
    textTooLong: maxLength => `Keep it to ${maxLength} letters or fewer.`,
    submit: 'Hand it in',
    saveFailed:
      "It couldn't be saved, so it isn't handed in yet. This device may be full.",
  },
  result: {
    sending: 'Handing in…',
    starTitle: 'You earned a star!',
    doneTitle: 'Challenge done!',
    thanks: 'Thank you! That is just what I needed.',
    thanksForTrying: 'Thank you for helping me!',
    xp: xp => `+${xp} XP`,
    pendingXp: xp => `+${xp} XP on its way`,
    offline: "It's saved, and will be handed in when you're back online.",
    delayed: "It's saved, and will be handed in as soon as we can send it.",
    finish: 'More challenges',
    workIsSafe: 'Your design and your words are safe.',
  },
};
