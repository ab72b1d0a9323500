import {
  createCredentials,
  expect,
  fillSignUpForm,
  getButton,
  getField,
  goOffline,
  goOnline,
  listServerTitles,
  openApp,
  requestApi,
  selectTab,
  test,
} from './support';
import {
  closeEditor,
  openDesign,
  placeBlocks,
  startNewDesign,
} from './support/editor';
import {
  buildSolution,
  drawStrokes,
  expectGoalCount,
  findChallengeRow,
  findSolvableChallenges,
  getGoalsCard,
  openReflection,
  startChallenge,
} from './support/goals';

const REFLECTION_LABEL = 'Tell us more, if you like';

async function fetchSubmissions(account) {
  const { submissions } = await requestApi('GET', '/me/submissions', {
    account,
  });
  return submissions;
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('a new user reaches level 2 through two challenges', async ({ page }) => {
  const credentials = createCredentials();
  await openApp(page);
  await getButton(page, 'Start making').tap();
  await fillSignUpForm(page, credentials);
  await getButton(page, 'Create account').tap();
  await page.getByRole('tab', { name: 'World', selected: true }).waitFor();
  const account = await requestApi('POST', '/auth/login', {
    body: credentials,
  });
  const [first, second] = await findSolvableChallenges(account);

  await startChallenge(page, first);
  await expectGoalCount(page, 0, first);
  await buildSolution(page, first);
  await openReflection(page);
  await page.getByRole('checkbox', { name: "I'm proud of it" }).tap();
  await getField(page, REFLECTION_LABEL).fill('I made it strong.');
  await getButton(page, 'Hand it in').tap();
  await expect(getHeading(page, 'You earned a star!')).toBeVisible();
  await expect(
    page.getByRole('dialog').getByText('+50 XP', { exact: true }),
  ).toBeVisible();
  await getButton(page, 'More challenges').tap();
  await expect(page.getByText('1 done')).toBeVisible();

  await startChallenge(page, second);
  await drawStrokes(page, second.strokes.slice(0, 1));
  await getButton(page, 'Hand in').tap();
  await getButton(page, 'Hand in anyway').tap();
  await getButton(page, 'Hand it in').tap();
  await expect(getHeading(page, 'Challenge done!')).toBeVisible();
  await expect(getHeading(page, 'Level 2!')).toBeHidden();
  await getButton(page, 'More challenges').tap();

  await expect(getHeading(page, 'Level 2!')).toBeVisible();
  await getButton(page, 'Keep going').tap();
  await expect(page.getByText('2 done')).toBeVisible();
  expect(await requestApi('GET', '/me', { account })).toMatchObject({
    level: 2,
    xp: 120,
  });
  expect(await fetchSubmissions(account)).toMatchObject([
    { challengeId: second.id, hasStar: false },
    {
      challengeId: first.id,
      hasStar: true,
      ideaId: first.ideas[0].id,
      reflection: { presetIds: ['proud'], text: 'I made it strong.' },
    },
  ]);
});

test('an offline hand-in survives a restart and uploads later', async ({
  signedInPage: page,
  account,
}) => {
  const [challenge] = await findSolvableChallenges(account);
  await selectTab(page, 'Challenges');
  await findChallengeRow(page, challenge);
  await goOffline(page);

  await startChallenge(page, challenge);
  await buildSolution(page, challenge);
  await openReflection(page);
  await getButton(page, 'Hand it in').tap();
  await expect(
    page.getByText("will be handed in when you're back online"),
  ).toBeVisible();

  await page.reload();
  await openDesign(page, challenge.title);
  await expect(page.getByTestId('editor-work-area')).toContainText(
    'Waiting to hand in',
  );
  expect(await fetchSubmissions(account)).toEqual([]);

  await goOnline(page);
  await expect(page.getByTestId('editor-work-area')).toContainText(
    'Star earned',
  );
  expect(await fetchSubmissions(account)).toMatchObject([
    { challengeId: challenge.id, hasStar: true },
  ]);
  expect(await requestApi('GET', '/me', { account })).toMatchObject({ xp: 60 });
});

test('a small phone has room to build, and a reflection survives leaving', async ({
  signedInPage: page,
  account,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const [challenge] = await findSolvableChallenges(account);
  await startChallenge(page, challenge);
  await buildSolution(page, challenge);
  await openReflection(page);
  await getField(page, REFLECTION_LABEL).fill('Half a thought');
  await getButton(page, 'Close').tap();
  await closeEditor(page);

  await page.reload();
  await openDesign(page, challenge.title);
  await getGoalsCard(page).waitFor();
  await expectGoalCount(page, challenge.criteria.length, challenge);
  await openReflection(page);
  await expect(getField(page, REFLECTION_LABEL)).toHaveValue('Half a thought');
});

test('a padlock shows the XP remaining, and leads to the challenges after saving', async ({
  signedInPage: page,
  account,
}) => {
  await startNewDesign(page);
  await placeBlocks(page, [[31, 0, 31]]);
  await getButton(page, 'Mirror, locked until level 5').tap();
  await expect(page.getByText('1,000 XP to go')).toBeVisible();
  await getButton(page, 'Earn XP').tap();

  await expect(
    page.getByRole('tab', { name: 'Challenges', selected: true }),
  ).toBeVisible();
  await expect.poll(() => listServerTitles(account)).toEqual(['My design 1']);
});
