import { randomBytes, randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { DataDownloadScreen } from '..';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { ToastHost } from '../../../components/ToastHost';
import { RANGE_BYTE_COUNT } from '../../../services/privacy/downloadArchive';

const DOWNLOAD = 'GET /me/data-export/{exportId}';
const POLL_OPTIONS = { timeout: 5000 };

function renderDownload({ bytes, student } = {}) {
  const fakeApi = createFakeApi();
  const user = { id: randomUUID() };
  if (bytes) {
    fakeApi.database.finishDataExport((student ?? user).id, bytes);
  }
  return renderWithNavigation({
    screens: {
      DataDownload: ({ navigation }) => (
        <DataDownloadScreen
          navigation={navigation}
          route={{ params: { student } }}
        />
      ),
    },
    overlay: <ToastHost />,
    fakeApi,
    user,
  });
}

const listArchivePaths = platform =>
  [...platform.files.keys()].filter(path => path.endsWith('.zip'));

test("shows the job's progress until the archive is ready", async () => {
  const { fakeApi, user } = await renderDownload();
  await pressButtons('Pack the data');
  await screen.findByText('0%');

  fakeApi.database.putDataExport(user.id, { percent: 40 });
  await screen.findByText('40%', {}, POLL_OPTIONS);
  fakeApi.database.finishDataExport(user.id, Buffer.alloc(2400));

  expect(await screen.findByText(/^3 kB/, {}, POLL_OPTIONS)).toBeVisible();
});

test('downloads the archive in bounded ranges and shares it', async () => {
  const bytes = randomBytes(2 * RANGE_BYTE_COUNT + 5);
  const { fakeApi, platform } = await renderDownload({ bytes });

  await pressButtons('Save or share');

  await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));
  expect(platform.sharedFiles[0].bytes.equals(bytes)).toBe(true);
  expect(
    fakeApi.listRequests(DOWNLOAD).map(({ reply }) => reply.body.length),
  ).toEqual([RANGE_BYTE_COUNT, RANGE_BYTE_COUNT, 5]);
});

test('a truncated range shares nothing and leaves no file', async () => {
  const bytes = Buffer.alloc(RANGE_BYTE_COUNT + 5);
  const { fakeApi, platform } = await renderDownload({ bytes });
  fakeApi.overrideOnce(DOWNLOAD, (request, runRoute) => runRoute());
  fakeApi.overrideOnce(DOWNLOAD, () => ({ body: Buffer.alloc(2) }));

  await pressButtons('Save or share');

  await screen.findByRole('button', { name: 'Save or share' });
  expect(fakeApi.listRequests(DOWNLOAD)).toHaveLength(2);
  expect(platform.sharedFiles).toEqual([]);
  expect(listArchivePaths(platform)).toEqual([]);
});

test('a full disk is reported', async () => {
  const { platform } = await renderDownload({ bytes: Buffer.alloc(5) });
  platform.faults.isDiskFull = true;

  await pressButtons('Save or share');

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
});

test('an expired archive offers a new one', async () => {
  const { fakeApi } = await renderDownload({ bytes: Buffer.alloc(5) });
  await screen.findByText('All packed and ready!');
  fakeApi.database.dataExports.clear();

  await pressButtons('Save or share');

  expect(await screen.findByText('Pack the data')).toBeVisible();
});

test("a teacher shares a student's archive", async () => {
  const student = { id: randomUUID(), classId: randomUUID(), name: 'Amira' };
  const bytes = Buffer.from('student archive');
  const { platform } = await renderDownload({ bytes, student });

  await pressButtons('Save or share');

  await waitFor(() => expect(platform.sharedFiles[0]?.bytes).toEqual(bytes));
});
