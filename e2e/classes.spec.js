import {
  expect,
  getButton,
  getField,
  openApp,
  selectTab,
  test,
} from './support';
import {
  openJoinScreen,
  submitLoginCode,
  tapPictures,
} from './support/classAccounts';
import {
  createClass,
  createTeacher,
  PICTURE_IDS,
  rotateJoinCode,
  updateClass,
} from './support/classes';
import { placeBlocks, startNewDesign, TEN_CELLS } from './support/editor';

test('a student joins, and finds their work on another device after joining has closed and the code was rotated', async ({
  page,
  openDevice,
}) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  await openApp(page);
  await openJoinScreen(page);
  await getField(page, 'Class code').fill(
    [...schoolClass.joinCode.toLowerCase()].join(' '),
  );
  await getButton(page, 'Next').tap();
  await expect(page.getByText(schoolClass.name)).toBeVisible();
  await getButton(page, "Yes, that's my class").tap();
  await page.getByRole('radio', { name: '8 years old' }).tap();
  await getButton(page, 'Next').tap();
  const displayName = await page.getByTestId('maker-name').textContent();
  await getButton(page, 'Next').tap();
  await tapPictures(page, PICTURE_IDS);
  await getButton(page, 'Next').tap();
  await tapPictures(page, PICTURE_IDS);
  const loginCode = await page.getByTestId('login-code').textContent();
  await getButton(page, "Let's make!").tap();

  await startNewDesign(page);
  await placeBlocks(page, TEN_CELLS.slice(0, 2));
  const upload = page.waitForResponse(
    response => response.request().method() === 'PUT' && response.ok(),
  );
  await getButton(page, 'Save').tap();
  const { design } = await (await upload).json();

  await rotateJoinCode(teacher, schoolClass);
  await updateClass(teacher, schoolClass, { isJoiningOpen: false });

  const otherPage = await openDevice();
  await submitLoginCode(otherPage, loginCode, PICTURE_IDS);
  await selectTab(otherPage, 'Workshop');
  await expect(getButton(otherPage, `Open ${design.title}`)).toBeVisible();

  await otherPage.reload();
  await getButton(otherPage, 'Switch maker').tap();
  await getButton(otherPage, 'Find your hero').tap();
  await getButton(otherPage, `I'm ${displayName}`).tap();
  await tapPictures(otherPage, PICTURE_IDS);
  await selectTab(otherPage, 'Workshop');
  await expect(getButton(otherPage, `Open ${design.title}`)).toBeVisible();
});
