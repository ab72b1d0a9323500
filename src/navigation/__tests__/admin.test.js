import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fakes/createErrorReply';
import { renderWithSocket } from '../../../dev/fakes/renderWithSocket';
import { ToastHost } from '../../components/ToastHost';
import { getLocalDate } from '../../config/localDate';
import { MODERATOR_ROUTES } from '../routes/moderatorRoutes';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const SAVE_OPERATION = 'PUT /moderation/challenge-templates/{id}';
const SUSPEND_OPERATION = 'PUT /moderation/accounts/{id}/suspension';
const TIMEOUT = { timeout: 5000 };

jest.setTimeout(30000);

function renderAdminArea(fillDatabase) {
  return renderWithSocket({
    screens: Object.fromEntries(
      MODERATOR_ROUTES.filter(({ name }) => name !== 'ReportedDesign').map(
        ({ name, getComponent }) => [name, getComponent()],
      ),
    ),
    overlay: <ToastHost />,
    user: { role: 'moderator' },
    setUpApi: ({ database }) => fillDatabase(database),
  });
}

function addStartedDay(database) {
  const templateId = database.addLessonTemplate().id;
  database.calendarDays.set(getLocalDate(), { templateId, startedCount: 2 });
}

async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }, TIMEOUT));
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

async function fillField(label, value) {
  await fireEvent.changeText(
    await screen.findByLabelText(label, {}, TIMEOUT),
    value,
  );
}

async function expectText(text) {
  expect(await screen.findByText(text, {}, TIMEOUT)).toBeOnTheScreen();
}

test('replaces a started day after saying what happens to its makers', async () => {
  await renderAdminArea(database => {
    addStartedDay(database);
    database.addLessonTemplate({ title: 'A bird feeder' });
  });
  await pressButtons('Calendar', /^Today/, 'Choose another', /^A bird feeder/);
  await expectText(/2 makers started this day's challenge/);
  await pressControl(/^Use on/);
  expect(
    await screen.findByRole(
      'button',
      { name: /^Today.*A bird feeder/ },
      TIMEOUT,
    ),
  ).toBeOnTheScreen();
});

test('previews unsaved changes on the page that a maker sees', async () => {
  const { fakeApi } = await renderAdminArea(addStartedDay);
  await pressButtons('Calendar', /^Today/, 'Edit');
  await fillField('Their need, in one sentence', 'The shelf is wobbly.');
  await pressButtons('Preview', 'How can I help?');
  await expectText('The shelf is wobbly.');
  expect(fakeApi.listRequests(SAVE_OPERATION)).toEqual([]);
});

test('keeps an added goal through a failed save', async () => {
  const { fakeApi } = await renderAdminArea(addStartedDay);
  await pressButtons('Calendar', /^Today/, 'Edit', 'Add a goal');
  await fillField('At most', '12');
  await pressControl('Use this goal');
  fakeApi.overrideOnce(SAVE_OPERATION, () =>
    createErrorReply(422, 'validation_failed', 'Please check it.'),
  );
  await pressControl('Save');
  await expectText('Please check it.');
  await pressControl('Save');
  await waitFor(
    () => expect(fakeApi.listRequests(SAVE_OPERATION)).toHaveLength(2),
    TIMEOUT,
  );
  expect(fakeApi.listRequests(SAVE_OPERATION)[1].body.criteria).toContainEqual({
    text: 'At most 12 blocks tall',
    rule: { type: 'size', axis: 'height', max: 12 },
  });
});

test('sends no challenge that lacks its goals', async () => {
  const { fakeApi } = await renderAdminArea(addStartedDay);
  await pressButtons('Calendar', 'All challenges', 'New challenge', 'Save');
  await expectText('A challenge needs three to five goals.');
  expect(fakeApi.listRequests(SAVE_OPERATION)).toEqual([]);
});

test('suspends the author of a report, and lifts the suspension', async () => {
  const { fakeApi } = await renderAdminArea(database => {
    const { maker } = database.addAdminAccount();
    database.addQueueItem({ author: maker });
  });
  await pressButtons('Reports', "Manage Sam's account", 'Suspend');
  await pressControl('Being unkind', 'radio');
  await pressButtons('Suspend account', 'Lift suspension');
  await expectText('Suspension lifted');
  expect(fakeApi.listRequests(SUSPEND_OPERATION)[0].body).toEqual({
    reason: 'unkind',
  });
});

test('finds a student with no teacher and shows their new credentials', async () => {
  await renderAdminArea(database =>
    database.addAdminAccount({
      accountType: 'class',
      email: null,
      canResetPictures: true,
    }),
  );
  await pressControl('Accounts');
  await fillField('Name, email or code', 'Sam');
  await pressButtons(
    /^Sam, Class account/,
    'New pictures',
    'Make new pictures',
  );
  await expectText(/^MAKE.R234$/);
});

test('words audit entries, including those of deleted accounts', async () => {
  await renderAdminArea(database => {
    database.addAuditEntry({
      action: 'suspend',
      targetType: 'user',
      detail: 'unkind',
      actor: null,
    });
    database.addAuditEntry({
      action: 'schedule',
      targetType: 'challenge',
      targetName: 'A bookend',
      detail: '2030-06-20',
    });
  });
  await pressControl('Audit log');
  await expectText('Scheduled the challenge “A bookend” for Thu 20 Jun');
  await expectText('Suspended an account: being unkind');
  await expectText('A deleted account');
});
