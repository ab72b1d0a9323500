import { create } from '@react-three/test-renderer';
import { useReducedMotion } from 'react-native-reanimated';
import { Box3 } from 'three';

import { createCharacterScene } from '../../../../dev/modeling/sampleCharacters';
import { getCharacterBounds } from '../../../modeling/character/measureCharacter';
import { CharacterModel } from '../CharacterModel';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const character = createCharacterScene({ accessories: ['wheelchair', 'wand'] });

function listRotations(renderer) {
  return renderer.scene.instance
    .getObjectsByProperty('isMesh', true)
    .map(mesh => mesh.rotation.toArray());
}

test('the still model is within 1 mm of the printed bounds', async () => {
  const renderer = await create(<CharacterModel character={character} />);
  const box = new Box3().setFromObject(renderer.scene.instance, true);
  const { min, max } = getCharacterBounds(character);
  const errorsMm = [...box.min, ...box.max].map((value, index) =>
    Math.abs(value - [...min, ...max][index]),
  );
  expect(Math.max(...errorsMm)).toBeLessThan(1);
});

test.each([
  { isAnimated: true, isMotionReduced: false, expectedMotion: true },
  { isAnimated: true, isMotionReduced: true, expectedMotion: false },
  { isAnimated: false, isMotionReduced: false, expectedMotion: false },
])(
  'motion is $expectedMotion with isAnimated $isAnimated and reduced motion $isMotionReduced',
  async ({ isAnimated, isMotionReduced, expectedMotion }) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    const renderer = await create(
      <CharacterModel character={character} isAnimated={isAnimated} />,
    );
    const restingRotations = String(listRotations(renderer));
    await renderer.advanceFrames(1, 0.5);
    expect(String(listRotations(renderer)) !== restingRotations).toBe(
      expectedMotion,
    );
    await renderer.unmount();
  },
);
