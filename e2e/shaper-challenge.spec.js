import { expect, getButton, test } from './support';
import { expectGoalCount, getGoalsCard } from './support/goals';
import { addShape, typeMeasurements } from './support/shaper';
import { openAssignedBrief, startFromBrief } from './support/solidChallenges';

test('a Shaper challenge goes from its brief to a star', async ({ page }) => {
  const challenge = await openAssignedBrief(page, 'safety-cone');
  await startFromBrief(page, challenge);
  await expectGoalCount(page, 0, challenge);

  await addShape(page, 'cone');
  await expect(getGoalsCard(page)).toContainText('25 mm taller');
  await typeMeasurements(page, 'Size', { Height: '50' });
  await addShape(page, 'cube');
  await expectGoalCount(page, 4, challenge);

  await getButton(page, 'Hand in').tap();
  await getButton(page, 'It works!').tap();
  await getButton(page, 'Hand it in').tap();
  await expect(
    page
      .getByRole('dialog')
      .getByRole('heading', { name: 'You earned a star!' }),
  ).toBeVisible();
});
