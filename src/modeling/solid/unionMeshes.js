import { Matrix4 } from 'three';
import { evaluateExpression } from './evaluateExpression';
import { createLeaf, createUnion } from './solidExpression';

/**
 * Joins one or more closed, outward-wound meshes, none of which intersects itself. Vertices that
 * are duplicated along a seam, as in three's geometries, are welded.
 * @param {{ positions: ArrayLike<number>, indices: ArrayLike<number>, matrix?: Matrix4 }[]} meshes
 * @returns {Generator<number, import('./evaluateExpression').Solid>}
 */
export function unionMeshes(meshes) {
  return evaluateExpression(
    createUnion(
      meshes.map(mesh => createLeaf(mesh, mesh.matrix ?? new Matrix4())),
    ),
  );
}
