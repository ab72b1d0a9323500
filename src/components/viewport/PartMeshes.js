import {
  BufferAttribute,
  BufferGeometry,
  Mesh,
  MeshLambertMaterial,
} from 'three';

/** Light bounced from the floor, which keeps a shape's sides near its colour. */
const BOUNCE_INTENSITY = 0.1;

export function createPartMaterial(color) {
  return new MeshLambertMaterial({
    color,
    emissive: color,
    emissiveIntensity: BOUNCE_INTENSITY,
  });
}

function createGeometry({ positions, normals, indices }) {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setIndex(new BufferAttribute(indices, 1));
}

/** GPU resources by key. `disposeUnused` frees those not requested since its previous call. */
class ResourcePool {
  constructor(createResource) {
    this.createResource = createResource;
    this.resources = new Map();
    this.usedKeys = new Set();
  }

  getResource(key) {
    if (!this.resources.has(key)) {
      this.resources.set(key, this.createResource(key));
    }
    this.usedKeys.add(key);
    return this.resources.get(key);
  }

  disposeUnused() {
    this.resources.forEach((resource, key) => {
      if (!this.usedKeys.has(key)) {
        resource.dispose();
        this.resources.delete(key);
      }
    });
    this.usedKeys.clear();
  }
}

/**
 * Keeps one mesh per display part in `group`. Parts share a geometry when their `mesh` is the
 * same object, so a change of matrix or colour builds no geometry.
 */
export class PartMeshes {
  /** @param {(color: string) => import('three').Material} [createMaterial] */
  constructor(group, createMaterial = createPartMaterial) {
    this.group = group;
    this.geometries = new ResourcePool(createGeometry);
    this.materials = new ResourcePool(createMaterial);
  }

  /** @param {{ color: string, matrix: import('three').Matrix4 | null, mesh: object }[]} parts */
  setParts(parts) {
    const { group } = this;
    group.remove(...group.children.slice(parts.length));
    parts.forEach(({ color, matrix, mesh }, index) => {
      const geometry = this.geometries.getResource(mesh);
      const material = this.materials.getResource(color);
      if (index === group.children.length) {
        group.add(new Mesh(geometry, material));
      }
      const object = Object.assign(group.children[index], {
        geometry,
        material,
        matrixAutoUpdate: false,
        matrixWorldNeedsUpdate: true,
      });
      if (matrix) {
        object.matrix.copy(matrix);
      } else {
        object.matrix.identity();
      }
    });
    this.geometries.disposeUnused();
    this.materials.disposeUnused();
  }

  dispose() {
    this.setParts([]);
  }
}
