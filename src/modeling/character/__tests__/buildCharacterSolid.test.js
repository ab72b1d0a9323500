import { Vector3 } from 'three';
import { inspectStl } from '../../../../dev/modeling/inspectStl';
import {
  createCharacterScene,
  listCharacterSamples,
} from '../../../../dev/modeling/sampleCharacters';
import { createStlExport, runAllSteps } from '../../export/createStlExport';
import { createEmptyScene, getSceneBoundsMm } from '../../scene';
import { getBoundsSize, measurePositions } from '../../solid/bounds';
import { buildCharacterSolid } from '../buildCharacterSolid';
import { PART_CATALOG } from '../catalog';
import { BASE_RADIUS_MM } from '../figurine';

const SAMPLES = listCharacterSamples();
const MIN_TIPPING_ANGLE_DEG = 15;

function getCenterOfMass({ positions, indices, volume }) {
  const center = new Vector3();
  for (let offset = 0; offset < indices.length; offset += 3) {
    const [a, b, c] = [0, 1, 2].map(corner =>
      new Vector3().fromArray(positions, indices[offset + corner] * 3),
    );
    const tetrahedronVolume = a.dot(b.clone().cross(c)) / 6;
    center.addScaledVector(a.add(b).add(c), tetrahedronVolume / 4 / volume);
  }
  return center;
}

test.each(Object.keys(PART_CATALOG))('the samples use every %s part', kind => {
  expect(new Set(SAMPLES.flatMap(({ scene }) => scene.partIds[kind]))).toEqual(
    new Set(PART_CATALOG[kind].map(part => part.id)),
  );
});

test('a new character is about 60 mm tall', () => {
  expect(getSceneBoundsMm(createEmptyScene('character')).y).toBeCloseTo(60, -1);
});

test('goggles stay attached in front of the deepest fringe', () => {
  const scene = createCharacterScene({
    hair: 'afro',
    accessories: ['goggles'],
  });
  expect(runAllSteps(buildCharacterSolid(scene)).shells).toHaveLength(1);
}, 60000);

describe.each(SAMPLES)('$name', ({ scene }) => {
  let solid;

  beforeAll(() => {
    solid = runAllSteps(buildCharacterSolid(scene));
  }, 60000);

  test('is one shell, without cavities', () => {
    expect(solid.shells).toHaveLength(1);
  });

  test('exports a watertight STL', () => {
    expect(inspectStl(runAllSteps(createStlExport(scene))).defects).toEqual([]);
  });

  test('stands on its base when tilted', () => {
    const { x, y, z } = getCenterOfMass(solid);
    const tippingAngle = Math.atan2(BASE_RADIUS_MM - Math.hypot(x, z), y);
    expect((tippingAngle * 180) / Math.PI).toBeGreaterThan(
      MIN_TIPPING_ANGLE_DEG,
    );
  });

  test('has the size that the scene reports', () => {
    expect(Object.values(getSceneBoundsMm(scene))).toEqual(
      getBoundsSize(measurePositions(solid.positions)).map(sizeMm =>
        expect.closeTo(sizeMm, 1),
      ),
    );
  });
});
