import { expect, getButton, requestApi, test } from '../support';
import {
  dragCells,
  openMyGames,
  selectMazeTool,
  startFirstMaze,
} from '../support/mazeBuilder';

test('a maze whose exit is walled off cannot be published', async ({
  signedInPage: page,
  account,
}) => {
  await openMyGames(page);
  await startFirstMaze(page);
  await dragCells(page, [5, 0], [5, 3]);
  await dragCells(page, [5, 3], [8, 3]);
  await expect(page.getByText('Exit is blocked')).toBeVisible();

  await getButton(page, 'Publish').tap();

  await expect(page.getByText('No path from start to exit')).toBeVisible();
  await expect(getButton(page, 'Start test run')).toHaveCount(0);
  await getButton(page, 'Keep building').tap();
  await getButton(page, 'Back').tap();
  await expect
    .poll(
      async () =>
        (
          await requestApi('GET', '/mazes/changes', { account })
        ).mazes,
    )
    .toMatchObject([{ status: 'draft' }]);

  await getButton(page, 'Open My maze 1').tap();
  await selectMazeTool(page, 'Erase');
  await dragCells(page, [7, 4], [7, 2]);
  await getButton(page, 'Publish').tap();
  await expect(getButton(page, 'Start test run')).toBeVisible();
});
