import { createErrorReply } from '../../../dev/fakes/createErrorReply';
import {
  MAX_CACHED_BYTE_COUNT,
  MAX_CACHED_IMAGE_COUNT,
} from '../createImageCache';
import { setUpDevice } from '../designs/__tests__/setUpDevice';

const GET_IMAGE = 'GET /challenge-images/{hash}.png';
const getPath = name => `/challenge-images/${name}.png`;
const loadImage = (device, name) =>
  device.services.images.loadImage(getPath(name));

test('an image downloads once and opens after an offline restart', async () => {
  const { device, fakeApi, user } = await setUpDevice();
  const [uri] = await Promise.all([
    loadImage(device, 'a'),
    loadImage(device, 'a'),
  ]);
  expect(fakeApi.listRequests(GET_IMAGE)).toHaveLength(1);
  expect(uri).toContain(`/cache/users/${user.id}/`);
  fakeApi.isOffline = true;
  await device.start();
  expect(await loadImage(device, 'a')).toBe(uri);
});

test('a kill at any step leaves no truncated image in use', async () => {
  let isFinished = false;
  for (let stepIndex = 0; !isFinished; stepIndex += 1) {
    const { device, fakeApi } = await setUpDevice();
    isFinished = await Promise.race([
      device.killAtStep(stepIndex).then(() => false),
      loadImage(device, 'a').then(() => true),
    ]);
    await device.start();
    const path = (await loadImage(device, 'a')).replace('file://', '');
    expect(device.platform.files.get(path)).toEqual(
      fakeApi.listRequests(GET_IMAGE)[0].reply.body,
    );
  }
});

test('a body that is not a whole PNG is not stored', async () => {
  const { device, fakeApi } = await setUpDevice();
  fakeApi.overrideOnce(GET_IMAGE, () => ({
    body: 'blocked',
    contentType: 'image/png',
  }));
  await expect(loadImage(device, 'a')).rejects.toThrow('complete PNG');
  expect(device.platform.files.size).toBe(0);
});

test('the oldest image leaves a full cache', async () => {
  const { device } = await setUpDevice();
  const { images } = device.services;
  await images.prefetchImages(
    Array.from({ length: MAX_CACHED_IMAGE_COUNT + 1 }, (_, index) =>
      getPath(index),
    ),
  );
  const names = [...device.platform.files.keys()].filter(path =>
    path.endsWith('.png'),
  );
  expect(names).toHaveLength(MAX_CACHED_IMAGE_COUNT);
  expect(images.getLoadedUri(getPath(0))).toBeNull();
});

test('the byte limit holds across a restart, and spares pinned images', async () => {
  const { device } = await setUpDevice();
  await device.services.images.prefetchImages(['a', 'b'].map(getPath));
  const { files, fileSystem } = device.platform;
  const listStoredNames = () =>
    [...files.keys()].flatMap(path => /_(\w)_png\.png$/.exec(path)?.[1] ?? []);
  // A marker's name records its image's size.
  for (const path of [...files.keys()].filter(key => /complete$/.test(key))) {
    const suffix = `${MAX_CACHED_BYTE_COUNT / 2}.complete`;
    await fileSystem.removePath(path);
    await fileSystem.writeText(path.replace(/\d+\.complete$/, suffix), '');
  }
  await device.start();
  device.services.images.pinImages('test', [getPath('a')]);
  await loadImage(device, 'c');
  expect(listStoredNames()).toEqual(['a', 'c']);
});

test('a prefetch skips a missing image and stops at an outage', async () => {
  const { device, fakeApi } = await setUpDevice();
  fakeApi.overrideOnce(GET_IMAGE, () => createErrorReply(404, 'not_found'));
  fakeApi.overrideOnce(GET_IMAGE, () => null);
  await device.services.images.prefetchImages(['a', 'b', 'c'].map(getPath));
  expect(
    fakeApi.listRequests(GET_IMAGE).map(({ params }) => params.hash),
  ).toEqual(['a', 'b']);
});
