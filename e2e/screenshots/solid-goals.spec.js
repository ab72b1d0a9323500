import { captureScreenshot, expect, getButton, test } from '../support';
import { closeExportSheet, openExportSheet } from '../support/export';
import { expectGoalCount, getGoalsCard } from '../support/goals';
import { chooseOptions, toggleAccessory } from '../support/hero';
import { addShape } from '../support/shaper';
import { openAssignedBrief, startFromBrief } from '../support/solidChallenges';

const SMALL_PHONE = { width: 360, height: 640 };

function captureState(page, state) {
  return captureScreenshot(page, 'goals', state);
}

test('goals: Shaper', async ({ page }) => {
  const challenge = await openAssignedBrief(page, 'snow-friend');
  await captureState(page, 'shaper-brief');
  await startFromBrief(page, challenge);
  await captureState(page, 'shaper-empty');
  await addShape(page, 'sphere');
  await addShape(page, 'cone');
  await expect(getGoalsCard(page)).toContainText('Join 2 pieces together');
  await captureState(page, 'shaper-building');
  await page.setViewportSize(SMALL_PHONE);
  await getGoalsCard(page)
    .getByRole('button', { name: /^Goals/ })
    .tap();
  await captureState(page, 'shaper-small');
  await getButton(page, 'Hand in').tap();
  await captureState(page, 'shaper-test-unmet');
});

test('goals: Shaper on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await startFromBrief(page, await openAssignedBrief(page, 'snow-friend'));
  await addShape(page, 'sphere');
  await addShape(page, 'cone');
  await openExportSheet(page);
  await page.getByText(/Loose parts/).waitFor();
  await captureState(page, 'shaper-small-loose-parts');
  await closeExportSheet(page);
  await getGoalsCard(page)
    .getByRole('button', { name: /^Goals/ })
    .tap();
  // A finger on the viewport holds back the check.
  await addShape(page, 'cube');
  await getGoalsCard(page).getByText('Checking…').first().waitFor();
  await page.mouse.move(8, 330);
  await page.mouse.down();
  await captureState(page, 'shaper-small-checking');
  await page.mouse.up();
});

test('goals: Character on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await startFromBrief(page, await openAssignedBrief(page, 'space-explorer'));
  await captureState(page, 'character-small');
  await chooseOptions(page, 'Hair', 'Puffs');
  await captureState(page, 'character-small-hair');
});

test('goals: Character', async ({ page }) => {
  const challenge = await openAssignedBrief(page, 'space-explorer');
  await captureState(page, 'character-brief');
  await startFromBrief(page, challenge);
  await captureState(page, 'character-new');
  await chooseOptions(page, 'Outfit', 'Spacesuit', 'Orange', 'Extras');
  await toggleAccessory(page, 'Backpack');
  await getGoalsCard(page).getByRole('checkbox').tap();
  await expectGoalCount(page, 4, challenge);
  await captureState(page, 'character-all-met');
  await getButton(page, 'Hand in').tap();
  await captureState(page, 'character-test-all-met');
});
