import { expect } from '@playwright/test';

import { fetchChallenges } from './challengeData';
import {
  drawStroke,
  getRestingRelease,
  selectOption,
  waitForEditor,
} from './editor';
import { getButton } from './screens';
import { dragFinger, getPoint } from './touch';

const LIST_LAYOUT_TIMEOUT_MS = 500;

const createRow = (color, fromX, toX, y, z) => ({
  color,
  from: [fromX, y, z],
  to: [toX, y, z],
});
const createColumn = (color, x, y, fromZ, toZ) => ({
  color,
  from: [x, y, fromZ],
  to: [x, y, toZ],
});
const createRing = (firstColor, secondColor) => [
  createRow(firstColor, 28, 35, 0, 29),
  createColumn(firstColor, 28, 0, 30, 33),
  createColumn(secondColor, 35, 0, 30, 33),
  createRow(secondColor, 29, 34, 0, 33),
];

/**
 * Straight strokes that meet an easy template's measured goals from a new design's view. The past
 * month holds a run of six or more easy Blocker slugs in alphabetical order, and any such run
 * includes two of these.
 */
const STROKES_BY_SLUG = {
  'toy-car-bridge': [
    ...[0, 1].flatMap(y =>
      [28, 35].map(x => createColumn('Orange', x, y, 31, 33)),
    ),
    ...[31, 32, 33].map(z =>
      createRow(z === 32 ? 'Yellow' : 'Red', 28, 35, 2, z),
    ),
  ],
  'key-tag': createRing('Orange', 'Orange'),
  'napkin-ring': createRing('Orange', 'Yellow'),
  'plant-marker': [
    createRow('Orange', 27, 32, 0, 32),
    createRow('Yellow', 33, 36, 0, 32),
  ],
  'mug-coaster': ['Red', 'Orange', 'Yellow', 'Red', 'Orange', 'Yellow'].map(
    (color, index) => createRow(color, 29, 34, 0, 29 + index),
  ),
  'game-piece': [0, 1, 2, 3, 4].map(y =>
    createRow(y % 2 ? 'Yellow' : 'Red', 31, 32, y, 33),
  ),
  'door-wedge': [
    ...[32, 33].map(z => createRow('Orange', 28, 35, 0, z)),
    createRow('Yellow', 28, 32, 1, 32),
    createRow('Yellow', 28, 29, 2, 32),
  ],
};

/** Returns past challenges that `buildSolution` can solve, each with its `strokes`. */
export async function findSolvableChallenges(account) {
  const { past } = await fetchChallenges(account);
  return Object.entries(STROKES_BY_SLUG).flatMap(([slug, strokes]) => {
    const challenge = past.find(candidate => candidate.slug === slug);
    return challenge ? [{ ...challenge, strokes }] : [];
  });
}

/** A tap would scroll by itself, and FlashList could recycle the element before the touch lands. */
async function centerRow(row) {
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row.page().waitForTimeout(LIST_LAYOUT_TIMEOUT_MS);
  await expect(row).toBeInViewport();
}

/** Scrolls the Challenges tab by touch until a past challenge's row is in view, and returns it. */
export async function findChallengeRow(page, { title }) {
  const list = page.getByTestId('challenges-screen');
  const row = list.getByRole('button', {
    name: new RegExp(`^${title.replace(/[?.]/g, '\\$&')}, `),
  });
  await list
    .getByTestId('challenge-row')
    .first()
    .waitFor({ state: 'attached' });
  const points = [
    await getPoint(list, { yFraction: 0.9 }),
    await getPoint(list, { yFraction: 0.2 }),
  ];
  const maxDragCount = 14;
  for (const [from, to] of [points, [...points].reverse()]) {
    for (let dragCount = 0; dragCount < maxDragCount; dragCount++) {
      if (await row.isVisible()) {
        await centerRow(row);
        return row;
      }
      await dragFinger(page, from, to, {
        stepCount: 4,
        ...getRestingRelease(page),
      });
    }
  }
  throw new Error(`the list must have a row with title "${title}"`);
}

/** Goes from any tab through a past challenge's brief to its editor, choosing the first idea. */
export async function startChallenge(page, challenge) {
  const tab = page.getByRole('tab', { name: 'Challenges' });
  // A tap on the selected tab would scroll the list to its top during the search.
  if ((await tab.getAttribute('aria-selected')) !== 'true') {
    await tab.tap();
  }
  await (await findChallengeRow(page, challenge)).tap();
  await getButton(page, 'How can I help?').tap();
  await getButton(page, challenge.ideas[0].label).tap();
  await waitForEditor(page);
  await getGoalsCard(page).waitFor();
}

export function getGoalsCard(page) {
  return page.getByTestId('goals-card');
}

export async function expectGoalCount(page, metCount, { criteria }) {
  await expect(getGoalsCard(page)).toContainText(
    `Goals ${metCount} of ${criteria.length}`,
  );
}

export async function drawStrokes(page, strokes) {
  let selectedColor = null;
  for (const { color, from, to } of strokes) {
    if (color !== selectedColor) {
      await selectOption(page, color);
      selectedColor = color;
    }
    await drawStroke(page, from, to, {
      stepCount: 2,
      ...getRestingRelease(page),
    });
  }
}

/** Ticks, in the goals card, each goal that has no rule. */
export async function checkJudgedGoals(page, { criteria }) {
  for (const { text } of criteria.filter(({ rule }) => !rule)) {
    await getGoalsCard(page).getByRole('checkbox', { name: text }).tap();
  }
}

/** Meets every goal of a challenge from `findSolvableChallenges`. */
export async function buildSolution(page, challenge) {
  await drawStrokes(page, challenge.strokes);
  await expectGoalCount(
    page,
    challenge.criteria.filter(({ rule }) => rule).length,
    challenge,
  );
  await checkJudgedGoals(page, challenge);
  await expectGoalCount(page, challenge.criteria.length, challenge);
}

/** Goes from the editor through the Test step to the reflection. */
export async function openReflection(page) {
  await getButton(page, 'Hand in').tap();
  await page
    .getByRole('button', { name: /^(It works!|Hand in anyway)$/ })
    .tap();
}
