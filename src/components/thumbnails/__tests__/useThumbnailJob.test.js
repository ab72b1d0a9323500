import { NavigationContext } from '@react-navigation/native';
import { act, waitFor } from '@testing-library/react-native';
import { createPng } from '../../../../dev/fakes/createPng';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { useDesigns } from '../../../hooks/useDesigns';
import { createEmptyScene } from '../../../modeling/scene';
import { useThumbnailJob } from '../useThumbnailJob';

const DESIGN_ID = '6f1c0f0e-5b7a-4c59-9d0a-3a1f2b3c4d5e';
const focusedNavigation = {
  isFocused: () => true,
  addListener: () => () => {},
};

async function renderJobHook() {
  const current = {};
  function Probe() {
    current.designs = useDesigns().designs;
    current.job = useThumbnailJob(current.designs);
    return null;
  }
  const { getServices } = await renderWithProviders(
    <NavigationContext.Provider value={focusedNavigation}>
      <Probe />
    </NavigationContext.Provider>,
  );
  async function saveVoxelRuns(voxelRuns) {
    const scene = { ...createEmptyScene('blocker'), voxelRuns };
    await act(() =>
      getServices().library.saveDesign(
        { id: DESIGN_ID, module: 'blocker', title: 'Rod', scene },
        { shouldUpload: false },
      ),
    );
  }
  return { current, saveVoxelRuns };
}

test('a captured image becomes the thumbnail', async () => {
  const { current, saveVoxelRuns } = await renderJobHook();
  await saveVoxelRuns([[1, 3]]);
  await waitFor(() => expect(current.job).not.toBeNull());

  await act(async () =>
    current.job.finish(Promise.resolve(createPng({ sizePx: 512 }))),
  );

  await waitFor(() =>
    expect(current.designs[0].thumbnailUri).toEqual(expect.any(String)),
  );
});

test('a failed capture keeps the design and is not repeated', async () => {
  const { current, saveVoxelRuns } = await renderJobHook();
  await saveVoxelRuns([[1, 3]]);
  await waitFor(() => expect(current.job).not.toBeNull());

  await act(async () =>
    current.job.finish(Promise.reject(new Error('capture failed'))),
  );

  await waitFor(() => expect(current.job).toBeNull());
  expect(current.designs).toMatchObject([{ title: 'Rod', thumbnailUri: null }]);
});

test('an image of a replaced scene is discarded', async () => {
  const { current, saveVoxelRuns } = await renderJobHook();
  await saveVoxelRuns([[1, 3]]);
  await waitFor(() => expect(current.job).not.toBeNull());
  const staleJob = current.job;
  await saveVoxelRuns([[1, 5]]);

  await act(async () =>
    staleJob.finish(Promise.resolve(createPng({ sizePx: 512 }))),
  );

  expect(current.designs[0].thumbnailUri).toBeNull();
});

test('an empty design gets no job', async () => {
  const { current, saveVoxelRuns } = await renderJobHook();
  await saveVoxelRuns([]);

  expect(current.designs).toHaveLength(1);
  expect(current.job).toBeNull();
});
