import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScene } from '../../../../dev/fakes/createTestDevice';
import { createFakeStudentProgress } from '../../../../dev/fakes/fakeAssignmentRoutes';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';
import { ClassPrintSheet } from '../ClassPrintSheet';

/** `scenesByLabel` holds null for a deleted design. */
function renderSheet(scenesByLabel) {
  const detail = { assignment: { template: { title: 'Key tag' } } };
  return renderTeacherScreen(
    'Assignment',
    () => <ClassPrintSheet isVisible detail={detail} onClose={() => {}} />,
    {
      setUpApi({ database }) {
        detail.students = Object.entries(scenesByLabel).map(
          ([label, scene]) => {
            const design = scene && {
              scenePath: `/media/${database.addMedia(JSON.stringify(scene))}`,
            };
            return createFakeStudentProgress({
              label,
              status: 'submitted',
              submission: { design },
            });
          },
        );
      },
    },
  );
}

test('warnings and missing models are listed before the ZIP is shared', async () => {
  const { platform } = await renderSheet({ Ann: createScene(3), Ben: null });
  await pressButtons('Make ZIP');
  await screen.findByText(/1 of 2 models in the ZIP/);
  expect(screen.getByText(/^Very thin/)).toBeOnTheScreen();
  expect(screen.getByText(/^Left out: deleted/)).toBeOnTheScreen();

  await pressButtons('Share ZIP');
  await waitFor(() =>
    expect(platform.sharedFiles).toMatchObject([
      { fileName: 'Key-tag-print-files.zip' },
    ]),
  );
});

test('there is nothing to share if every model fails', async () => {
  await renderSheet({ Ben: null });
  await pressButtons('Make ZIP');
  await screen.findByText('No model could be exported.');
  expect(screen.queryByRole('button', { name: 'Share ZIP' })).toBeNull();
});

test('an invalid maximum size starts no export', async () => {
  const { fakeApi } = await renderSheet({ Ann: createScene(3) });
  fireEvent.changeText(screen.getByLabelText('Maximum size (optional)'), '0');
  await pressButtons('Make ZIP');
  expect(screen.getByText(/^Type a size from 1 to 1000 mm/)).toBeOnTheScreen();
  expect(fakeApi.listRequests('GET /media/{key}')).toEqual([]);
});
