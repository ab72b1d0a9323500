import { MAZE_MARKER_COLORS } from '../../../config/mazeThemes';
import { sceneColors } from '../../../modeling/shapes/sceneColors';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';

const MIN_DISTANCE_CELLS = 6;
const ARROW_OUTLINE = [
  [0, 1],
  [-0.85, -0.7],
  [0, -0.3],
  [0.85, -0.7],
];

/** An arrow beside the hero that points to a distant exit, in the top-down view. */
export function createExitPointer({ exit }) {
  const root = buildMesh(
    batch =>
      batch.addGroup(
        { position: [0, 0, 1], rotation: [Math.PI / 2, 0, 0] },
        () => {
          const arrow = { outline: ARROW_OUTLINE };
          batch.addPrism(sceneColors.white, {
            ...arrow,
            depth: 0.1,
            scale: 0.27,
          });
          batch.addPrism(MAZE_MARKER_COLORS.exit, {
            ...arrow,
            depth: 0.5,
            scale: 0.18,
          });
        },
      ),
    { isLit: false },
  );

  function update({ position: { x, y }, firstPersonWeight, timeMs }) {
    root.visible =
      timeMs >= 0 &&
      firstPersonWeight < 0.1 &&
      Math.hypot(exit.x - x, exit.y - y) > MIN_DISTANCE_CELLS;
    root.position.set(x, 0.85, y);
    root.rotation.y = Math.atan2(exit.x - x, exit.y - y);
  }

  return { root, update };
}
