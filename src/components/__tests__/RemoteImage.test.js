import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { renderWithProviders } from '../../../dev/fakes/renderWithProviders';
import { runAndFlush } from '../../hooks/__tests__/renderDataHook';
import { RemoteImage } from '../RemoteImage';

const createImage = name => (
  <RemoteImage path={`/challenge-images/${name}.png`} label="Bridge" />
);
const getUri = () => screen.queryByLabelText('Bridge')?.props.source.uri;

test('a picture appears when the connection returns', async () => {
  const fakeApi = Object.assign(createFakeApi(), { isOffline: true });
  const { platform } = await renderWithProviders(createImage('first'), {
    fakeApi,
  });
  expect(getUri()).toBeUndefined();
  fakeApi.isOffline = false;
  await runAndFlush(() => platform.setReachable(true));
  await runAndFlush();
  expect(getUri()).toContain('first');
});

test('a recycled cell never shows its previous picture', async () => {
  await renderWithProviders(createImage('first'));
  screen.rerender(createImage('second'));
  expect(getUri()).toBeUndefined();
  await runAndFlush();
  expect(getUri()).toContain('second');
});

test('a file that the system has removed is downloaded again', async () => {
  const { platform } = await renderWithProviders(createImage('first'));
  const path = getUri().replace('file://', '');
  await platform.fileSystem.removePath('/cache/users');
  await runAndFlush(() => fireEvent(screen.getByLabelText('Bridge'), 'error'));
  await runAndFlush();
  expect(platform.files.has(path)).toBe(true);
  expect(getUri()).toContain('first');
});
