import {
  createAccount,
  createModerator,
  expect,
  getButton,
  openAppSignedIn,
  requestApi,
  test,
} from './support';
import {
  closeEntries,
  createOpenCompetition,
  enterSampleDesign,
  openCompetitions,
  openModeratorCompetitions,
  openMonth,
  sendPlacement,
  uploadPicturedDesign,
} from './support/competitions';
import { openNotifications } from './support/notifications';

test('an entry is judged, and its maker sees the podium', async ({
  page,
  account,
  openDevice,
}) => {
  const [competition, moderator, rival] = await Promise.all([
    createOpenCompetition(account),
    createModerator(),
    createAccount({ displayName: 'Sam' }),
    uploadPicturedDesign(account, 'homework-bot', 'Tidy bot'),
  ]);
  const rivalEntry = await enterSampleDesign(
    rival,
    competition,
    'moon-rocket',
    'Moon bus',
  );

  await openAppSignedIn(page, account);
  await openCompetitions(page);
  await openMonth(page, competition);
  await getButton(page, 'Enter a design').tap();
  await getButton(page, 'Pick Tidy bot').tap();
  await expect(page.getByText(/Makers aged 13 or over/)).toBeVisible();
  await getButton(page, 'Enter it').tap();
  await getButton(page, 'Done').tap();
  await expect(getButton(page, /^Your entry: Tidy bot/)).toBeVisible();
  expect((await requestApi('GET', '/me', { account })).xp).toBe(50);

  const moderatorPage = await openDevice(moderator);
  await openModeratorCompetitions(moderatorPage);
  await openMonth(moderatorPage, competition);
  await closeEntries(moderatorPage);
  await expect(getButton(page, 'Swap my entry')).toBeHidden();
  await getButton(moderatorPage, /^Tidy bot by/).tap();
  await moderatorPage.getByLabel(/^3D view/).waitFor();
  await moderatorPage.getByRole('checkbox', { name: '1st' }).tap();
  await moderatorPage.getByText('Awarded 1st place').waitFor();
  await sendPlacement(moderator, rivalEntry, 2);
  await getButton(moderatorPage, 'Back').tap();
  await getButton(moderatorPage, 'Announce results').tap();
  await getButton(moderatorPage, 'Yes, announce them').tap();
  await moderatorPage.getByText('The results are out!').waitFor();
  await moderatorPage.close();

  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await openNotifications(page);
  await getButton(page, /^You won 1st place/).tap();
  await expect(getButton(page, /^1st place: Tidy bot by/)).toBeVisible();
  await expect(getButton(page, '2nd place: Moon bus by Sam')).toBeVisible();
});
