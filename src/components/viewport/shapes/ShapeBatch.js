import { Mesh, MeshBasicMaterial, MeshLambertMaterial } from 'three';
import { ShapeList } from '../../../modeling/shapes/ShapeList';
import { mergeShapes } from './mergeShapes';

const BOUNCE_LIGHT_GAIN = 0.32;

const litMaterial = new MeshLambertMaterial({ vertexColors: true });
const unlitMaterial = new MeshBasicMaterial({ vertexColors: true });

/** A `ShapeList` that merges its shapes into one mesh, which is one draw call. */
export class ShapeBatch extends ShapeList {
  constructor({ detail, isLit = true } = {}) {
    super({ detail });
    this.isLit = isLit;
  }

  createMesh() {
    return this.isLit
      ? new Mesh(mergeShapes(this.shapes, BOUNCE_LIGHT_GAIN), litMaterial)
      : new Mesh(mergeShapes(this.shapes, 0), unlitMaterial);
  }
}

/** Returns the mesh of the shapes that `addShapes(batch)` adds. */
export function buildMesh(addShapes, batchOptions) {
  const batch = new ShapeBatch(batchOptions);
  addShapes(batch);
  return batch.createMesh();
}
