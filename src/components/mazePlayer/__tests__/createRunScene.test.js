import { Vector3 } from 'three';
import { buildSolution } from '../../../../dev/fakes/mazeFixtures';
import { createCharacterScene } from '../../../../dev/modeling/sampleCharacters';
import { MAZE_THEME_NAMES } from '../../../config/mazeThemes';
import { generateMaze } from '../../../maze/generator';
import { findShortestPath } from '../../../maze/solver';
import { COUNTDOWN_MS, RunController } from '../../../maze/run/RunController';
import { createRunScene } from '../scene/createRunScene';

const MAX_DRAW_CALL_COUNT = 32;
const MAX_TRIANGLE_COUNT = 190_000;
const FRAME_MS = 50;

function startRun({ theme = 'hedge', accessories = [], ...view } = {}) {
  const layout = generateMaze({ width: 25, height: 25, theme });
  const character = createCharacterScene({ accessories });
  let nowMs = 0;
  const controller = new RunController(layout, () => nowMs);
  const replay = { moves: buildSolution(layout, 120_000), character };
  const scene = createRunScene(controller, { character, replay });

  function drawFrames(durationMs) {
    for (const endMs = nowMs + durationMs; nowMs < endMs; ) {
      nowMs += FRAME_MS;
      controller.updateRun();
      scene.update({
        deltaSeconds: FRAME_MS / 1000,
        viewport: { width: 390, height: 844, top: 140, bottom: 220 },
        isFirstPerson: false,
        isMotionReduced: false,
        ...view,
      });
    }
  }

  controller.startCountdown();
  drawFrames(COUNTDOWN_MS + 2000);
  return { ...scene, layout, controller, drawFrames };
}

const listMeshes = root => root.getObjectsByProperty('isMesh', true);

test.each(MAZE_THEME_NAMES)(
  'the largest %s maze is within the rendering budget',
  theme => {
    const meshes = listMeshes(startRun({ theme }).root);
    const triangleCount = meshes.reduce(
      (sum, { geometry, count = 1 }) =>
        sum + (geometry.index.count / 3) * count,
      0,
    );
    expect(meshes.length).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
    expect(triangleCount).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT);
  },
);

test('every wall and the border are instances of one mesh', () => {
  const { root, layout } = startRun();
  const wallCount = [...layout.cells].filter(cell => cell === '1').length;
  expect(root.getObjectByName('walls').count).toBe(wallCount + 4 * 26);
});

test('the top-down camera keeps the hero on screen throughout a large maze', () => {
  const { camera, layout, controller, drawFrames } = startRun();
  const offsets = findShortestPath(layout).map(direction => {
    controller.pressControl(direction);
    controller.releaseControl(direction);
    drawFrames(250);
    const { x, y } = controller.simulation.cell;
    camera.updateMatrixWorld();
    const point = new Vector3(x, 0, y).project(camera);
    return Math.max(Math.abs(point.x), Math.abs(point.y));
  });
  expect(Math.max(...offsets)).toBeLessThan(0.8);
});

test("the first-person camera is inside the hero's cell", () => {
  const { camera, layout } = startRun({ isFirstPerson: true });
  const { x, z } = camera.position;
  expect(Math.hypot(x - layout.start.x, z - layout.start.y)).toBeLessThan(0.4);
});

test('nothing but the replay moves at rest under reduced motion', () => {
  const { root, drawFrames } = startRun({ isMotionReduced: true });
  root.getObjectByName('replay').removeFromParent();
  function listMatrices() {
    root.updateMatrixWorld();
    return listMeshes(root).map(
      mesh => `${mesh.matrixWorld.elements} ${mesh.instanceMatrix?.array}`,
    );
  }
  const initialMatrices = listMatrices();
  drawFrames(700);
  expect(listMatrices()).toEqual(initialMatrices);
});

test.each([
  ['legs', [], 'leg', 'x'],
  ['wheels', ['wheelchair'], 'wheel', 'z'],
])("a moving hero's %s rotate", (_, accessories, jointName, axis) => {
  const { root, layout, controller, drawFrames } = startRun({ accessories });
  controller.pressControl(findShortestPath(layout)[0]);
  drawFrames(100);
  expect(
    Math.abs(root.getObjectByName(jointName).rotation[axis]),
  ).toBeGreaterThan(0.3);
});
