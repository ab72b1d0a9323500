export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true });
}

export async function selectTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}

/** Opens the profile, starting from any tab. */
export async function openProfile(page) {
  await selectTab(page, 'World');
  await getButton(page, 'Your profile and settings').tap();
}

/** Opens the Account screen, starting from any tab. */
export async function openSettings(page) {
  await openProfile(page);
  await getButton(page, 'Settings').tap();
}

/** Types into the sign-up form, which must be open. */
export async function fillSignUpForm(
  page,
  { displayName = 'Robin', birthYear = 1990, email, password },
) {
  await getField(page, 'Maker name').fill(displayName);
  await getField(page, 'Year you were born').fill(String(birthYear));
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}

/** Signs in through the form, starting from Welcome. */
export async function submitSignInForm(page, { email, password }) {
  await getButton(page, 'Sign in').tap();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').last().tap();
}

/** Opens a Workshop design's options and taps one of them. */
export async function selectDesignOption(page, title, optionName) {
  await getButton(page, `Options for ${title}`).tap();
  await getButton(page, optionName).tap();
}

/** Renames a design, starting from the Workshop. */
export async function renameDesign(page, title, newTitle) {
  await selectDesignOption(page, title, 'Rename');
  await getField(page, 'Design name').fill(newTitle);
  await getButton(page, 'Save name').tap();
  await getField(page, 'Design name').waitFor({ state: 'detached' });
}

/** Opens the level path from any tab. */
export async function openLevels(page) {
  await selectTab(page, 'World');
  await page.getByRole('button', { name: /See your levels$/ }).tap();
}
