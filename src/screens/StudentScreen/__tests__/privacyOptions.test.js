import { screen, waitFor } from '@testing-library/react-native';
import { StudentScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

const renderStudent = member =>
  renderTeacherScreen('Student', StudentScreen, { members: [member] });

test.each([
  ['Download their data', 'DataDownload'],
  ['Delete their account', 'DeleteAccount'],
])('"%s" opens %s for the student', async (label, name) => {
  const { navigation, schoolClass, firstMember } = await renderStudent({
    label: 'Amira',
  });

  await pressButtons('Student options', label);

  const student = {
    id: firstMember.student.id,
    classId: schoolClass.id,
    name: 'Amira',
  };
  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name,
      params: { student },
    }),
  );
});

test("neither is offered without the student's sign-in", async () => {
  await renderStudent({ loginCode: null });

  await pressButtons('Student options');

  await screen.findByRole('button', { name: /Remove/ });
  expect(screen.queryByText(/their (data|account)/)).toBeNull();
});
