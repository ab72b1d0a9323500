import { createMemoryPlatform } from '../../../dev/fakes/createMemoryPlatform';
import { createQueryCacheFiles } from '../queryCacheFiles';

let platform;
let files;

beforeEach(async () => {
  platform = createMemoryPlatform();
  files = createQueryCacheFiles(platform.fileSystem, '/documents/user');
  await files.writeValue({ version: 1 });
});

test('only the newest value stays on disk', async () => {
  await Promise.all([
    files.writeValue({ version: 2 }),
    files.writeValue({ version: 3 }),
  ]);
  expect(await files.readValue()).toEqual({ version: 3 });
  expect(platform.files.size).toBe(1);
});

test('a full disk keeps the previous value', async () => {
  platform.faults.isDiskFull = true;
  await expect(files.writeValue({ version: 2 })).rejects.toThrow('ENOSPC');
  expect(await files.readValue()).toEqual({ version: 1 });
});

test('a truncated file is skipped', async () => {
  await platform.fileSystem.writeText(
    '/documents/user/queryCache/2.json',
    '{"vers',
  );
  expect(await files.readValue()).toEqual({ version: 1 });
});
