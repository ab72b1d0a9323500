import { Box3, DirectionalLight, Sphere, Vector3 } from 'three';

const LIGHT_DIRECTION = new Vector3(-0.3, 0.45, 1).normalize();

/**
 * Lights `root` from the front, with soft shadows. The scene lights come from above, which
 * leaves upright faces such as a medal's dull and without relief.
 */
export function addFillLight(root, intensity) {
  const { center, radius } = new Box3()
    .setFromObject(root)
    .getBoundingSphere(new Sphere());
  root.traverse(object => {
    object.castShadow = object.isMesh && !object.material.transparent;
    object.receiveShadow = object.castShadow;
  });
  const light = new DirectionalLight('#FFF1D6', intensity);
  light.position.copy(center).addScaledVector(LIGHT_DIRECTION, 2 * radius);
  light.target.position.copy(center);
  light.castShadow = true;
  light.shadow.mapSize.set(1024, 1024);
  light.shadow.radius = 5;
  light.shadow.normalBias = radius * 0.012;
  Object.assign(light.shadow.camera, {
    left: -radius,
    right: radius,
    top: radius,
    bottom: -radius,
    near: radius,
    far: 3 * radius,
  });
  root.add(light, light.target);
}
