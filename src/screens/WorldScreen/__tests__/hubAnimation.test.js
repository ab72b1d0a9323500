import { useThree } from '@react-three/fiber';
import renderer from '@react-three/test-renderer';
import { useLayoutEffect } from 'react';
import { PerspectiveCamera } from 'three';
import { DEFAULT_HEROES } from '../../../components/viewport/hero/defaultHeroes';
import { HubScene } from '../components/HubScene';

const camera = new PerspectiveCamera();

/** Mounts the scene, and returns a spy that counts the frames requested from then on. */
async function mountHubScene({ isAnimated }) {
  const invalidate = jest.fn();
  function InvalidateSpy() {
    const setRootState = useThree(state => state.set);
    useLayoutEffect(() => setRootState({ invalidate }), [setRootState]);
    return null;
  }
  const { unmount } = await renderer.create(
    <>
      <InvalidateSpy />
      <HubScene
        character={DEFAULT_HEROES[0]}
        camera={camera}
        isAnimated={isAnimated}
      />
    </>,
  );
  invalidate.mockClear();
  return { invalidate, unmount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an animated scene requests 30 frames a second', async () => {
  const { invalidate, unmount } = await mountHubScene({ isAnimated: true });
  jest.advanceTimersByTime(1000);
  expect(invalidate).toHaveBeenCalledTimes(30);
  await unmount();
});

test('a scene under reduced motion requests no frames', async () => {
  const { invalidate, unmount } = await mountHubScene({ isAnimated: false });
  jest.advanceTimersByTime(1000);
  expect(invalidate).not.toHaveBeenCalled();
  await unmount();
});

test('an unmounted scene requests no frames', async () => {
  const { invalidate, unmount } = await mountHubScene({ isAnimated: true });
  await unmount();
  invalidate.mockClear();
  jest.advanceTimersByTime(1000);
  expect(invalidate).not.toHaveBeenCalled();
});
