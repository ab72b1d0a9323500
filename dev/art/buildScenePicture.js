import { Group } from 'three';
import { createObjectHull } from '../../src/components/viewport/convexHulls';
import {
  createThumbnailCamera,
  THREE_QUARTER_DIRECTION,
} from '../../src/components/viewport/createThumbnailCamera';
import { buildFigurine } from '../../src/components/viewport/hero/buildFigurine';
import {
  applyHeroPose,
  STANDING_POSE,
} from '../../src/components/viewport/hero/poseHero';
import { PartMeshes } from '../../src/components/viewport/PartMeshes';
import { getBoundsSize } from '../../src/modeling/solid/bounds';
import { listPrimitives } from '../../src/modeling/solid/nodeTransform';
import { getPrimitiveMesh } from '../../src/modeling/solid/primitiveMeshes';
import { addFillLight } from './addFillLight';
import { STILL_DETAIL } from './frameObject';

const CHARACTER_DIRECTION = [0.42, 0.22, 1];
const OVERHEAD_DIRECTION = [0.3, 1.3, 1];
/** A design whose height is below this fraction of its width is shown from above. */
const MAX_FLAT_RATIO = 0.25;

/** Returns a group that draws `nodes`, which must contain no holes. */
export function buildShapeGroup(nodes) {
  const root = new Group();
  new PartMeshes(root).setParts(
    listPrimitives(nodes).map(({ node, matrix }) => ({
      color: node.color,
      matrix,
      mesh: getPrimitiveMesh(node),
    })),
  );
  return root;
}

function buildShaperPicture({ nodes }) {
  const root = buildShapeGroup(nodes);
  const hull = createObjectHull(root);
  const [width, height] = getBoundsSize(hull.bounds);
  const isFlat = height < width * MAX_FLAT_RATIO;
  addFillLight(root, 0.45);
  const direction = isFlat ? OVERHEAD_DIRECTION : THREE_QUARTER_DIRECTION;
  return { root, camera: createThumbnailCamera(hull, direction) };
}

function buildCharacterPicture(scene) {
  const { root, hero } = buildFigurine(scene, { detail: STILL_DETAIL });
  applyHeroPose(hero, STANDING_POSE);
  const hull = createObjectHull(root);
  return { root, camera: createThumbnailCamera(hull, CHARACTER_DIRECTION) };
}

/** Returns `{ root, camera }` for a square picture of a Shaper or Character scene. */
export function buildScenePicture(scene) {
  return scene.module === 'shaper'
    ? buildShaperPicture(scene)
    : buildCharacterPicture(scene);
}
