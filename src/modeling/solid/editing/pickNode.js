import { Box3, Ray, Vector3 } from 'three';
import { getNodeMatrix, listPrimitives } from '../nodeTransform';
import { getPrimitiveSurface } from '../primitiveMeshes';
import { getNodesBox } from './selectionBox';

const UNIT_BOX = new Box3().setFromCenterAndSize(
  new Vector3(),
  new Vector3(1, 1, 1),
);
/** Text is picked by its box, because a finger is wider than the gaps between letters. */
const BOX_TYPES = ['cube', 'text'];

export function createRay({ origin, direction }) {
  return new Ray(new Vector3(...origin), new Vector3(...direction));
}

function listSurfaceHits(localRay, node) {
  const { positions, indices } = getPrimitiveSurface(node);
  const corners = [new Vector3(), new Vector3(), new Vector3()];
  const hits = [];
  for (let first = 0; first < indices.length; first += 3) {
    corners.forEach((corner, index) =>
      corner.fromArray(positions, indices[first + index] * 3),
    );
    const hit = localRay.intersectTriangle(...corners, true, new Vector3());
    if (hit) {
      hits.push(hit);
    }
  }
  return hits;
}

function listPrimitiveHits(ray, node, matrix) {
  const localRay = ray.clone().applyMatrix4(matrix.clone().invert());
  const boxHit = localRay.intersectBox(UNIT_BOX, new Vector3());
  if (!boxHit) {
    return [];
  }
  const hits = BOX_TYPES.includes(node.type)
    ? [boxHit]
    : listSurfaceHits(localRay, node);
  return hits.map(hit => hit.applyMatrix4(matrix));
}

/** A hole inside a solid group is not drawn, so it cannot be hit. */
function listNodeHits(ray, node) {
  if (node.type !== 'group') {
    return listPrimitiveHits(ray, node, getNodeMatrix(node));
  }
  const primitives = listPrimitives([node]);
  const solids = primitives.filter(({ isSubtractive }) => !isSubtractive);
  return (solids.length > 0 ? solids : primitives).flatMap(primitive =>
    listPrimitiveHits(ray, primitive.node, primitive.matrix),
  );
}

/**
 * Lists the top-level nodes under a ray, nearest first. If it hits no surface, it lists those
 * whose bounds are within `toleranceMm`, so that a thin or hollow shape is easy to touch.
 * @returns {{ node: object, point: Vector3 }[]}
 */
export function pickNodes(nodes, ray, toleranceMm) {
  const boxHits = nodes
    .map(node => ({
      node,
      point: ray.intersectBox(
        getNodesBox([node]).expandByScalar(toleranceMm),
        new Vector3(),
      ),
    }))
    .filter(({ point }) => point);
  const surfaceHits = boxHits.flatMap(({ node }) =>
    listNodeHits(ray, node).map(point => ({ node, point })),
  );
  const getDistance = ({ point }) => point.distanceToSquared(ray.origin);
  return (surfaceHits.length > 0 ? surfaceHits : boxHits).sort(
    (a, b) => getDistance(a) - getDistance(b),
  );
}
