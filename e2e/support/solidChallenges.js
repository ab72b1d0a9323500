import { assignTemplate, fetchAssignedChallenge } from './assignments';
import { openAppAsStudent } from './classAccounts';
import { createClass, createTeacher, joinClass } from './classes';
import { waitForEditor } from './editor';
import { getGoalsCard } from './goals';
import { getButton } from './screens';

/**
 * Signs in as a student and opens the brief of the template `slug`. It is assigned, because the
 * daily schedule may not hold it. Returns the challenge.
 */
export async function openAssignedBrief(page, slug) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  const assignment = await assignTemplate(teacher, schoolClass, slug, 7);
  const challenge = await fetchAssignedChallenge(student, assignment);
  await openAppAsStudent(page, student);
  await page.getByRole('tab', { name: 'Challenges' }).tap();
  await page
    .getByTestId('challenges-screen')
    .getByRole('button', { name: challenge.title })
    .first()
    .tap();
  await getButton(page, 'How can I help?').waitFor();
  return challenge;
}

/** Goes from the brief to the editor, choosing the first idea. */
export async function startFromBrief(page, { ideas }) {
  await getButton(page, 'How can I help?').tap();
  await getButton(page, ideas[0].label).tap();
  await waitForEditor(page);
  await getGoalsCard(page).waitFor();
}
