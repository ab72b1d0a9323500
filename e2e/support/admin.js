import { getButton, getField } from './screens';

/** Opens one of the admin home's areas from the World, as a moderator. */
export async function openAdminArea(page, name) {
  await getButton(page, /^Moderation/).tap();
  await getButton(page, name).tap();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export function selectChoice(page, name) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function addGoal(page, typeName, valuesByLabel = {}) {
  await getButton(page, 'Add a goal').tap();
  await selectChoice(page, typeName);
  await fillFields(page, valuesByLabel);
  await getButton(page, 'Use this goal').tap();
  await getButton(page, 'Use this goal').waitFor({ state: 'hidden' });
}
