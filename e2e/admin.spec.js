import {
  createAccount,
  createModerator,
  expect,
  getButton,
  openAppSignedIn,
  requestApi,
  selectTab,
  test,
} from './support';
import {
  addGoal,
  fillFields,
  openAdminArea,
  selectChoice,
} from './support/admin';

const formatDate = timeZone =>
  new Date().toLocaleDateString('en-CA', { timeZone });
// These zones are 25 hours apart, so one is always on another date than the other specs' London.
const TIME_ZONE = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].find(
  timeZone => formatDate(timeZone) !== formatDate('Europe/London'),
);
const TITLE = 'Winter snow plough';

test.describe('in a time zone on another date', () => {
  test.use({ timezoneId: TIME_ZONE });

  let moderator;
  let originalDay;

  test.beforeEach(async () => {
    moderator = await createModerator();
    await requestApi('PATCH', '/me', {
      account: moderator,
      body: { timeZone: TIME_ZONE },
    });
    const route = `/moderation/calendar?startDate=${formatDate(TIME_ZONE)}`;
    [originalDay] = (
      await requestApi('GET', route, { account: moderator })
    ).days;
  });

  test.afterEach(() =>
    requestApi('PUT', '/moderation/calendar', {
      account: moderator,
      body: { date: originalDay.date, templateId: originalDay.template.id },
    }),
  );

  test('a maker sees a scheduled challenge on its day', async ({
    page,
    account: londonMaker,
  }) => {
    const maker = await createAccount({ timeZone: TIME_ZONE });
    await openAppSignedIn(page, moderator);
    await openAdminArea(page, 'Calendar');
    await getButton(page, /^Today · /).tap();
    await getButton(page, 'Choose another').tap();
    await getButton(page, 'New challenge').tap();
    await fillFields(page, {
      Title: TITLE,
      Brief: 'Snow has covered the school path. Design a plough to clear it.',
      'What they say': 'I have been shovelling since breakfast!',
      'Their need, in one sentence': 'The path needs clearing quickly.',
      'Idea 1': 'A wide blade',
      'Idea 2': 'A big scoop',
      'Idea 3': 'A snow robot',
      'How to start building': 'Start with a long, low base.',
      'How to test it': 'Where would the snow go?',
    });
    await selectChoice(page, 'Hard · 150 XP');
    await addGoal(page, 'Size', { 'At least': '6' });
    await addGoal(page, 'Stands up');
    await addGoal(page, 'Maker ticks it', {
      'What the maker reads': 'It has a blade',
    });
    await getButton(page, 'Schedule').tap();
    await expect(
      getButton(page, new RegExp(`^Today · .*${TITLE}`)),
    ).toBeVisible();

    const { today } = await requestApi('GET', '/challenges', {
      account: londonMaker,
    });
    expect(today.title).not.toBe(TITLE);

    await openAppSignedIn(page, maker);
    await selectTab(page, 'Challenges');
    await getButton(page, 'Start designing').tap();
    const brief = page.getByTestId('challenge-screen');
    for (const expectedText of [
      TITLE,
      '+150 XP',
      'At least 6 blocks tall',
      'It has a blade',
    ]) {
      await expect(brief.getByText(expectedText)).toBeVisible();
    }
  });
});
