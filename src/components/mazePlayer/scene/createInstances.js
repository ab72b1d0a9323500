import { InstancedMesh, Object3D } from 'three';

const transform = new Object3D();

/** Returns `count` instances of `mesh`. They are never culled, as their transforms may change. */
export function createInstances({ geometry, material }, count) {
  // A separate material keeps three from switching one program between plain and instanced meshes.
  const instances = new InstancedMesh(geometry, material.clone(), count);
  instances.frustumCulled = false;
  return instances;
}

export function setInstance(instances, index, options) {
  const { x, y = 0, z, pitch = 0, yaw = 0, scale = 1 } = options;
  transform.position.set(x, y, z);
  transform.rotation.set(pitch, yaw, 0);
  transform.scale.setScalar(scale);
  transform.updateMatrix();
  instances.setMatrixAt(index, transform.matrix);
  instances.instanceMatrix.needsUpdate = true;
}
