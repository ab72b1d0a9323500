import { Box2, Vector2, Vector3 } from 'three';
import { DEFAULT_HEROES } from '../../../components/viewport/hero/defaultHeroes';
import { getDecorationIds, LEVEL_REWARDS } from '../../../config/levelRewards';
import { buildDecorations, DECORATIONS } from '../scene/decorations';
import { getHubScene } from '../scene/getHubScene';
import { createHubCamera, projectZone } from '../scene/hubCamera';
import { ZONES } from '../zones';

// The layout of a 390 x 844 phone, in points.
const VIEWPORT = { width: 390, height: 758 };
const FRAME = { x: 0, y: 127, width: 390, height: 515 };
const SMALL_VIEWPORT = { width: 360, height: 554 };
const SMALL_FRAME = { x: 0, y: 127, width: 360, height: 311 };
const LEVEL_BAR_BOTTOM = 119;
const LABEL_SIZE = { width: 114, height: 30 };
const MIN_DECORATION_SIZE = 40;
const SAMPLE_SECONDS = [0, 0.4, 0.8, 1.2, 2, 3, 4.5];

const phoneCamera = createHubCamera(VIEWPORT, FRAME);

const LABEL_BOXES = Object.values(ZONES).map(zone => {
  const { left, top, width, height } = projectZone(phoneCamera, VIEWPORT, zone);
  return new Box2().setFromCenterAndSize(
    new Vector2(left + width / 2, top + height - LABEL_SIZE.height / 2),
    new Vector2(LABEL_SIZE.width, LABEL_SIZE.height),
  );
});

const listOpaqueMeshes = root =>
  root
    .getObjectsByProperty('isMesh', true)
    .filter(mesh => !mesh.material.transparent);

const countVertices = root =>
  listOpaqueMeshes(root).reduce(
    (sum, mesh) => sum + mesh.geometry.attributes.position.count,
    0,
  );

/** Returns the viewport positions of a decoration's vertices at `seconds`. */
function projectVertices(
  { root, update },
  seconds,
  camera = phoneCamera,
  viewport = VIEWPORT,
) {
  update(seconds);
  root.updateMatrixWorld(true);
  return listOpaqueMeshes(root).flatMap(({ geometry, matrixWorld }) => {
    const { position } = geometry.attributes;
    return Array.from({ length: position.count }, (_, index) => {
      const { x, y } = new Vector3()
        .fromBufferAttribute(position, index)
        .applyMatrix4(matrixWorld)
        .project(camera);
      return new Vector2(
        ((x + 1) / 2) * viewport.width,
        ((1 - y) / 2) * viewport.height,
      );
    });
  });
}

test('every decoration is the reward of a level', () => {
  expect(Object.keys(DECORATIONS)).toEqual(getDecorationIds(20));
});

test('a level that gives no decoration reuses the scene', () => {
  expect(getHubScene(DEFAULT_HEROES[0], 4)).toBe(
    getHubScene(DEFAULT_HEROES[0], 6),
  );
});

describe.each(LEVEL_REWARDS.filter(({ type }) => type === 'decoration'))(
  '$id',
  ({ id, level }) => {
    const decoration = buildDecorations([id]);
    const points = SAMPLE_SECONDS.flatMap(seconds =>
      projectVertices(decoration, seconds),
    );

    test(`joins the World at level ${level}`, () => {
      const previousCount = countVertices(
        getHubScene(DEFAULT_HEROES[0], level - 1).root,
      );
      expect(
        countVertices(getHubScene(DEFAULT_HEROES[0], level).root) -
          previousCount,
      ).toBe(countVertices(decoration.root));
    });

    test('is large enough to notice', () => {
      const { x, y } = new Box2()
        .setFromPoints(projectVertices(decoration, 0))
        .getSize(new Vector2());
      expect(Math.max(x, y)).toBeGreaterThanOrEqual(MIN_DECORATION_SIZE);
    });

    test('stays on screen, between the level bar and the card', () => {
      const { min, max } = new Box2().setFromPoints(points);
      expect(min.x).toBeGreaterThanOrEqual(0);
      expect(max.x).toBeLessThanOrEqual(VIEWPORT.width);
      expect(min.y).toBeGreaterThanOrEqual(LEVEL_BAR_BOTTOM);
      expect(max.y).toBeLessThanOrEqual(FRAME.y + FRAME.height);
    });

    test('lies above the card on a 360 x 640 phone', () => {
      const camera = createHubCamera(SMALL_VIEWPORT, SMALL_FRAME, level);
      const { max } = new Box2().setFromPoints(
        projectVertices(decoration, 0, camera, SMALL_VIEWPORT),
      );
      expect(max.y).toBeLessThanOrEqual(SMALL_FRAME.y + SMALL_FRAME.height);
    });

    // The rainbow's ends pass behind the top terrace and its labels.
    if (id !== 'rainbow') {
      test('stays clear of the labels of all six zones', () => {
        const coveredPoints = points.filter(point =>
          LABEL_BOXES.some(box => box.containsPoint(point)),
        );
        expect(coveredPoints.length / points.length).toBeLessThan(0.02);
      });
    }
  },
);
