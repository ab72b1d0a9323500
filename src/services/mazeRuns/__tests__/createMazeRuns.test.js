import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createTestDevice } from '../../../../dev/fakes/createTestDevice';
import { buildSolution, MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';

const RESULT_OPERATION = 'PUT /mazes/{id}/runs/{runId}/result';
const moves = buildSolution(MAZE_LAYOUT, 9000);

let fakeApi;
let device;

async function submitRun(runId, mazeId) {
  await device.services.mazeRuns.submitRun({ runId, mazeId, moves });
  await device.services.waitUntilIdle();
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  const { id: userId } = fakeApi.database.addUser();
  device = createTestDevice({
    userId,
    token: fakeApi.database.addToken(userId),
    httpAdapter: fakeApi.httpAdapter,
  });
  await device.start();
});
afterEach(() => device.stop());

test('a run whose reply was lost is repeated under the same id after a restart', async () => {
  fakeApi.overrideOnce(RESULT_OPERATION, (request, runRoute) => {
    runRoute();
    return null;
  });
  await submitRun('run-1', fakeApi.database.addMaze().id);
  await device.start();

  const runIds = fakeApi
    .listRequests(RESULT_OPERATION)
    .map(({ params }) => params.runId);
  expect(runIds).toEqual(['run-1', 'run-1']);
  expect(
    device.services.mazeRuns.getUpload('run-1').result.isPersonalBest,
  ).toBe(true);
});

test('a run of a deleted maze leaves the queue', async () => {
  await submitRun('run-1', 'deleted-maze');
  expect(device.services.mazeRuns.getUpload('run-1').status).toBe('refused');
  expect(device.services.queue.listMutations('run-1')).toEqual([]);
});
