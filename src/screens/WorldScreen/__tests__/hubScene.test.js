import { Box3, Vector3 } from 'three';
import { createHeaviestCharacter } from '../../../../dev/modeling/sampleCharacters';
import { DEFAULT_HEROES } from '../../../components/viewport/hero/defaultHeroes';
import { getHubScene } from '../scene/getHubScene';
import { createHubCamera, projectZone } from '../scene/hubCamera';
import { ZONES } from '../zones';

const MAX_DRAW_CALL_COUNT = 60;
const MAX_TRIANGLE_COUNT = 60000;
const MAX_LEVEL = 20;
const [HERO, OTHER_HERO] = DEFAULT_HEROES;
const HEAVIEST_HERO = createHeaviestCharacter();

/** [name, viewport, frame] */
const LAYOUTS = [
  [
    'a phone',
    { width: 390, height: 758 },
    { x: 0, y: 127, width: 390, height: 515 },
  ],
  [
    'a small phone',
    { width: 360, height: 554 },
    { x: 0, y: 127, width: 360, height: 311 },
  ],
  [
    'a tablet',
    { width: 1180, height: 734 },
    { x: 0, y: 104, width: 1180, height: 514 },
  ],
];

function listMeshes(root) {
  return root.getObjectsByProperty('isMesh', true);
}

function getMatrices(root) {
  root.updateMatrixWorld(true);
  return listMeshes(root).map(mesh => mesh.matrixWorld.toArray());
}

describe.each([
  ...DEFAULT_HEROES.map((hero, index) => [`default hero ${index}`, hero]),
  ['the heaviest hero', HEAVIEST_HERO],
])('the World at level 20 with %s', (_, hero) => {
  test('stays within the draw call budget', () => {
    expect(
      listMeshes(getHubScene(hero, MAX_LEVEL).root).length,
    ).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
  });

  test('stays within the triangle budget', () => {
    const triangleCount = listMeshes(getHubScene(hero, MAX_LEVEL).root).reduce(
      (sum, mesh) => sum + mesh.geometry.index.count / 3,
      0,
    );
    expect(triangleCount).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT);
  });

  test('has only finite vertex data', () => {
    const attributes = listMeshes(getHubScene(hero, MAX_LEVEL).root).flatMap(
      mesh => Object.values(mesh.geometry.attributes),
    );
    expect(attributes.every(({ array }) => array.every(Number.isFinite))).toBe(
      true,
    );
  });
});

test('the scene is reused while the hero is unchanged', () => {
  expect(getHubScene(HERO)).toBe(getHubScene(HERO));
});

test('a change of hero reuses the island', () => {
  const [island] = getHubScene(HERO).root.children;
  expect(getHubScene(OTHER_HERO).root.children).toContain(island);
});

test('the pose depends on the time alone', () => {
  const { root, update } = getHubScene(HERO, MAX_LEVEL);
  update(0);
  const initialMatrices = getMatrices(root);
  update(4);
  expect(getMatrices(root)).not.toEqual(initialMatrices);
  update(0);
  expect(getMatrices(root)).toEqual(initialMatrices);
});

test('every mesh lies between the near and far planes', () => {
  const [, viewport, frame] = LAYOUTS[0];
  const camera = createHubCamera(viewport, frame);
  const { root } = getHubScene(HERO, MAX_LEVEL);
  root.updateMatrixWorld(true);
  const depths = listMeshes(root).flatMap(({ geometry, matrixWorld }) => {
    const { position } = geometry.attributes;
    const viewMatrix = camera.matrixWorldInverse.clone().multiply(matrixWorld);
    const box = new Box3();
    for (let index = 0; index < position.count; index++) {
      box.expandByPoint(
        new Vector3()
          .fromBufferAttribute(position, index)
          .applyMatrix4(viewMatrix),
      );
    }
    return [-box.min.z, -box.max.z];
  });
  expect(Math.min(...depths)).toBeGreaterThan(camera.near);
  expect(Math.max(...depths)).toBeLessThan(camera.far);
});

describe.each(LAYOUTS)('on %s', (_, viewport, frame) => {
  test.each(Object.keys(ZONES))(
    'the %s zone is a touch target inside the frame',
    zoneId => {
      const { left, top, width, height } = projectZone(
        createHubCamera(viewport, frame, MAX_LEVEL),
        viewport,
        ZONES[zoneId],
      );
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      expect(left).toBeGreaterThanOrEqual(frame.x);
      expect(left + width).toBeLessThanOrEqual(frame.x + frame.width);
      expect(top).toBeGreaterThanOrEqual(frame.y);
      expect(top + height).toBeLessThanOrEqual(frame.y + frame.height);
    },
  );
});
