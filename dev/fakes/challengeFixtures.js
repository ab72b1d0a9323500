import { randomUUID } from 'node:crypto';

import { getLocalDate } from '../../src/config/localDate';

const BADGE_TARGETS = {
  first_design: 1,
  busy_builder: 10,
  master_maker: 25,
  big_build: 500,
  rainbow: 8,
  skyscraper: 20,
  first_challenge: 1,
  problem_solver: 5,
  challenge_champion: 15,
  first_star: 1,
  star_collector: 5,
  tough_cookie: 1,
  deep_thinker: 3,
  explorer: 4,
  level_five: 5,
  level_ten: 10,
  competition_winner: 1,
};

/** Today's challenge unless `fields.date` says otherwise. Two stacked voxels meet its measured goals. */
export function createFakeChallenge(fields = {}) {
  return {
    id: randomUUID(),
    date: getLocalDate(),
    slug: 'bookend',
    title: 'A bookend',
    module: 'blocker',
    difficulty: 'easy',
    xpReward: 50,
    curriculumTag: 'Structures',
    brief: 'Build a bookend that keeps the books standing up.',
    illustrationPath: `/challenge-images/${'a'.repeat(64)}.png`,
    person: {
      label: 'The librarian',
      quote: 'My books keep falling over!',
      portraitPath: `/challenge-images/${'b'.repeat(64)}.png`,
    },
    problem: 'The books need something to lean on.',
    ideas: [
      { id: 'tower', label: 'A tower', icon: 'castle' },
      { id: 'animal', label: 'An animal', icon: 'cat' },
      { id: 'steps', label: 'Some steps', icon: 'stairs' },
    ],
    hint: 'Start with a wide base.',
    testPrompt: 'Would a heavy book push it over?',
    criteria: [
      {
        id: 'tall',
        text: 'At least 2 blocks tall',
        rule: { type: 'size', axis: 'height', min: 2 },
      },
      {
        id: 'one-piece',
        text: 'All in one piece',
        rule: { type: 'connected' },
      },
      { id: 'friendly', text: 'Looks friendly', rule: null },
    ],
    exportScale: 10,
    curriculum: {
      england: ['Design', 'Make'],
      australia: ['AC9TDE4P02'],
      ngss: ['3-5-ETS1-2'],
    },
    learningObjective: 'Explain how a wide base makes a structure stable.',
    discussionQuestions: [
      'What stops it from tipping?',
      'Where is it heaviest?',
      'What would you change?',
    ],
    submission: null,
    assignment: null,
    ...fields,
  };
}

/** A submission that meets every goal of `challenge`, unless `fields.results` says otherwise. */
export function createFakeSubmission(challenge, fields = {}) {
  const {
    results = challenge.criteria.map(({ id }) => ({
      criterionId: id,
      isMet: fields.hasStar ?? true,
    })),
  } = fields;
  return {
    challengeId: challenge.id,
    designId: null,
    results,
    hasStar: results.every(({ isMet }) => isMet),
    ideaId: null,
    reflection: { presetIds: [], text: '' },
    submittedAt: new Date().toISOString(),
    ...fields,
  };
}

export function createFakeXpEntry(fields = {}) {
  return {
    id: randomUUID(),
    reason: 'first_save',
    amount: 10,
    sourceTitle: 'Rocket',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Every badge, with no progress unless `fieldsById` has some: `{ rainbow: { progress: 3 } }`. */
export function createFakeBadges(fieldsById = {}) {
  return Object.entries(BADGE_TARGETS).map(([id, target]) => ({
    id,
    progress: 0,
    target,
    awardedAt: null,
    ...fieldsById[id],
  }));
}
