import { MAZE_MARKER_COLORS } from '../../../config/mazeThemes';
import { STAR_OUTLINE } from '../../../modeling/shapes/outlines';
import { sceneColors } from '../../../modeling/shapes/sceneColors';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';
import { createInstances, setInstance } from './createInstances';

const POP_DURATION_MS = 420;
const RADIUS = 0.25;

function addCoin(batch) {
  batch.addCylinder('#FFAE14', {
    radius: RADIUS,
    height: 0.06,
    position: [0, 0, -0.03],
    rotation: [Math.PI / 2, 0, 0],
  });
  batch.addTorus(sceneColors.gold, { radius: RADIUS, tubeRadius: 0.045 });
  batch.addPrism(MAZE_MARKER_COLORS.coinShine, {
    outline: STAR_OUTLINE,
    depth: 0.75,
    scale: 0.15,
  });
}

/** Spinning coins that jump and vanish when they are collected. */
export function createCoins({ coins }) {
  const root = createInstances(buildMesh(addCoin), coins.length);

  function update(frame) {
    const { simulation, timeMs, animationSeconds, firstPersonWeight } = frame;
    coins.forEach(({ x, y }, index) => {
      const collectedMs = simulation.collectionTimesByCoinIndex.get(index);
      const popDurationMs = frame.isMotionReduced ? 1 : POP_DURATION_MS;
      const pop = Math.min(
        1,
        (timeMs - (collectedMs ?? timeMs)) / popDurationMs,
      );
      // The spin slows while a face points at the camera.
      const angle = animationSeconds * 2.6 + (x + y) * 0.35 * frame.motionScale;
      setInstance(root, index, {
        x,
        y: 0.42 + Math.sin(angle) * 0.04 + Math.sqrt(pop) * 1.4,
        z: y,
        pitch: -0.7 * (1 - firstPersonWeight),
        yaw: frame.cameraYaw + angle - Math.sin(2 * angle) * 0.42 + pop * 12,
        scale: (1 + pop) * (1 - pop ** 4) * (1 - firstPersonWeight * 0.35),
      });
    });
  }

  return { root, update };
}
