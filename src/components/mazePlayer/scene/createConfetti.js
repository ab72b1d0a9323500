import { Color } from 'three';
import { sceneColors } from '../../../modeling/shapes/sceneColors';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';
import { createInstances, setInstance } from './createInstances';
import { getNoise } from './themes/themeShapes';

const PARTICLE_COUNT = 56;
const DURATION_SECONDS = 1.5;
const COLOR_NAMES = ['yellow', 'pink', 'sky', 'orange', 'white', 'violet'];

/** Bursts from the exit when the run finishes. */
export function createConfetti({ exit }) {
  const particle = buildMesh(
    batch => batch.addBox(sceneColors.white, { size: [0.16, 0.03, 0.1] }),
    { isLit: false },
  );
  const root = createInstances(particle, PARTICLE_COUNT);
  for (let index = 0; index < PARTICLE_COUNT; index += 1) {
    const colorName = COLOR_NAMES[index % COLOR_NAMES.length];
    root.setColorAt(index, new Color(sceneColors[colorName]));
  }

  function update({ finishedSeconds: seconds, isMotionReduced }) {
    root.visible =
      seconds !== null && seconds < DURATION_SECONDS && !isMotionReduced;
    for (let index = 0; root.visible && index < PARTICLE_COUNT; index += 1) {
      const distance = (0.6 + getNoise(index) * 2) * Math.sqrt(seconds);
      setInstance(root, index, {
        x: exit.x + Math.cos(index) * distance,
        y: 0.7 + (3 + getNoise(-index) * 2.5) * seconds - 3 * seconds ** 2,
        z: exit.y + Math.sin(index) * distance,
        pitch: index + seconds * 9,
        yaw: index * 2 + seconds * 5,
        scale: 1 - (seconds / DURATION_SECONDS) ** 4,
      });
    }
  }

  return { root, update };
}
