import { Box3, Vector3 } from 'three';
import { listPrintShapes } from './listPrintShapes';

const boundsByPartIds = new WeakMap();

function measureBounds(character) {
  const box = new Box3();
  const point = new Vector3();
  listPrintShapes(character).forEach(({ positions, matrix }) => {
    for (let offset = 0; offset < positions.length; offset += 3) {
      box.expandByPoint(
        point.fromArray(positions, offset).applyMatrix4(matrix),
      );
    }
  });
  return { min: box.min.toArray(), max: box.max.toArray() };
}

/**
 * Returns `{ min, max }` of the printed figurine in millimetres; its base is centred on the origin.
 * The result is cached by the identity of `partIds`, which must not be mutated.
 */
export function getCharacterBounds(character) {
  if (!boundsByPartIds.has(character.partIds)) {
    boundsByPartIds.set(character.partIds, measureBounds(character));
  }
  return boundsByPartIds.get(character.partIds);
}
