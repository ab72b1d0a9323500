import { DirectionalLight, Group, HemisphereLight } from 'three';

/** The lighting of every 3D scene and of the rendered art. */
export function createSceneLights() {
  const sunLight = new DirectionalLight('#FFF4E0', 1.5);
  sunLight.position.set(-0.45, 1, 0.7);
  return new Group().add(
    new HemisphereLight('#FFFFFF', '#9FA6D8', 1.95),
    sunLight,
  );
}
