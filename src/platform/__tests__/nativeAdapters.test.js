import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import Share from 'react-native-share';

import { fileSystem } from '../fileSystem';
import { createNetwork } from '../network';
import { shareFile } from '../shareFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  path: '/cache/1/My #1.stl',
  fileName: 'My #1.stl',
  mimeType: 'model/stl',
};

beforeEach(() => jest.clearAllMocks());

test('large bytes are written in base64 pieces that join to the original', async () => {
  const bytes = Uint8Array.from({ length: 500001 }, (_, index) => index % 251);
  await fileSystem.writeBytes('/cache/a', bytes);
  const calls = [
    ...nativeFileSystem.writeFile.mock.calls,
    ...nativeFileSystem.appendFile.mock.calls,
  ];
  expect(calls).toHaveLength(3);
  expect(
    Buffer.concat(calls.map(([, text]) => Buffer.from(text, 'base64'))).equals(
      bytes,
    ),
  ).toBe(true);
});

test('a missing path is not unlinked', async () => {
  await fileSystem.removePath('/cache/missing');
  expect(nativeFileSystem.unlink).not.toHaveBeenCalled();
});

test('a shared file’s URI is percent-encoded', async () => {
  Share.open.mockResolvedValue({ success: true });
  expect(await shareFile(FILE)).toBe('shared');
  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/1/My%20%231.stl');
});

test('a file outside the cache is copied there under its shared name', async () => {
  Share.open.mockResolvedValue({ success: true });
  await shareFile({ ...FILE, path: '/documents/1.stl' });
  expect(nativeFileSystem.copyFile).toHaveBeenCalledWith(
    '/documents/1.stl',
    '/cache/share/My #1.stl',
  );
});

test('a dismissed share sheet is not an error', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(await shareFile(FILE)).toBe('cancelled');
});

test.each([
  [{ message: 'Permission Denial: starting Intent' }, 'permission_denied'],
  [
    {
      message: 'activityError',
      userInfo: { NSLocalizedDescription: 'You don’t have permission.' },
    },
    'permission_denied',
  ],
  [{ code: 'not_available', message: 'Error not specified.' }, 'share_failed'],
])('the share error %j becomes %s', async (nativeError, code) => {
  Share.open.mockRejectedValue(nativeError);
  await expect(shareFile(FILE)).rejects.toMatchObject({ code });
});

test('a portal page does not pass the reachability test', async () => {
  createNetwork('https://api.shapeshore.test');
  const [{ reachabilityUrl, reachabilityTest }] =
    NetInfo.configure.mock.lastCall;
  const createResponse = type =>
    new Response('', { headers: { 'content-type': type } });
  expect(reachabilityUrl).toBe('https://api.shapeshore.test/health');
  expect(await reachabilityTest(createResponse('text/html'))).toBe(false);
  expect(await reachabilityTest(createResponse('application/json'))).toBe(true);
});

test('only changes of a known reachability are reported', () => {
  const listener = jest.fn();
  createNetwork('https://api.shapeshore.test').subscribe(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  [null, true, true, false, null, true].forEach(value =>
    reportState({ isInternetReachable: value }),
  );
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
