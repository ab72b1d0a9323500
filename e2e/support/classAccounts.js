import { openApp } from './app';
import { getButton, getField } from './screens';

export async function tapPictures(page, pictureIds) {
  for (const pictureId of pictureIds) {
    await page.getByRole('checkbox', { name: pictureId }).tap();
  }
}

/** Opens the join screen from Welcome, on a device that lists no class account. */
export async function openJoinScreen(page) {
  await getButton(page, 'Join class with code').tap();
  await getButton(page, "No, I'm new").tap();
}

/** Signs a class account in from Welcome, on a device that lists no class account. */
export async function submitLoginCode(page, loginCode, pictureIds) {
  await getButton(page, 'Join class with code').tap();
  await getButton(page, 'Yes, I have my 3 pictures').tap();
  await getField(page, 'Maker code').fill(loginCode);
  await getButton(page, 'Next').tap();
  await tapPictures(page, pictureIds);
}

/** Starts the app on an unused device and signs in as `student`, a result of `joinClass`. */
export async function openAppAsStudent(page, { user, pictureIds }) {
  await openApp(page);
  await submitLoginCode(page, user.loginCode, pictureIds);
  await page.getByRole('tab', { name: 'Workshop' }).waitFor();
}
