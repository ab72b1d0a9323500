import { Group } from 'three';
import { createReplay } from '../../../maze/run/createReplay';
import { interpolateMove } from '../../../maze/run/interpolateMove';
import { COUNTDOWN_MS } from '../../../maze/run/RunController';
import { createCoins } from './createCoins';
import { createConfetti } from './createConfetti';
import { createExit } from './createExit';
import { createExitPointer } from './createExitPointer';
import { createFloor } from './createFloor';
import { createRunner } from './createRunner';
import { createCorners, createSurroundings } from './createSurroundings';
import { createTrail } from './createTrail';
import { createWalls } from './createWalls';
import { RunCamera } from './RunCamera';
import { SCENE_THEMES } from './themes';

const BUMP_DURATION_MS = 180;
/** Walls are low from above, so that they hide little, and taller than the hero in first person. */
const FIRST_PERSON_WALL_GROWTH = 1;
const MIN_REPLAY_DISTANCE_CELLS = 0.7;

function getHeroPosition({ simulation, timeMs, endMs }, isMotionReduced) {
  const { lastBump, activeMove, cell } = simulation;
  const bumpProgress =
    lastBump && (timeMs - lastBump.timeMs) / BUMP_DURATION_MS;
  return lastBump && bumpProgress < 1 && !activeMove && !isMotionReduced
    ? interpolateMove(
        cell,
        lastBump.direction,
        Math.sin(bumpProgress * Math.PI) * 0.16,
      )
    : simulation.getPosition(endMs ?? timeMs);
}

function createHeroPart(character) {
  const { root, update } = createRunner(character);
  return {
    root,
    update(frame) {
      const { heading, activeMove, isFinished } = frame.simulation;
      const { position } = frame;
      root.visible = frame.firstPersonWeight < 0.7;
      update(frame, { position, heading, isFinished, isMoving: !!activeMove });
    },
  };
}

function createReplayPart(layout, { moves, character }) {
  const { root, update } = createRunner(character, { isTranslucent: true });
  const getReplayState = createReplay(layout, moves);
  root.name = 'replay';
  return {
    root,
    update(frame) {
      const state = getReplayState(frame.timeMs);
      const distance = Math.hypot(
        state.position.x - frame.position.x,
        state.position.y - frame.position.y,
      );
      root.visible =
        distance >
        MIN_REPLAY_DISTANCE_CELLS * Math.max(frame.firstPersonWeight, 0.2);
      update(frame, state);
    },
  };
}

/**
 * Builds the scene of one run, outside React. `update` poses it for the controller's current time.
 *
 * @param {import('../../../maze/run/RunController').RunController} controller
 * @param {{ character: object, replay?: { moves: [string, number][], character: object } }} options
 */
export function createRunScene(controller, { character, replay }) {
  const { simulation } = controller;
  const { layout } = simulation;
  const theme = SCENE_THEMES[layout.theme];
  const runCamera = new RunCamera(layout);
  const walls = new Group().add(
    createWalls(layout, theme),
    createCorners(layout, theme),
  );
  const parts = [
    createTrail(layout),
    createCoins(layout),
    createExit(layout),
    createExitPointer(layout),
    createConfetti(layout),
    createHeroPart(character),
    ...(replay ? [createReplayPart(layout, replay)] : []),
  ];
  const root = new Group().add(
    walls,
    createFloor(layout),
    createSurroundings(layout, theme),
    ...parts.map(part => part.root),
  );

  /** @param {{ deltaSeconds: number, viewport: object, isFirstPerson: boolean, isMotionReduced: boolean }} view */
  function update(view) {
    const { timeMs, endMs } = controller;
    const motionScale = view.isMotionReduced ? 0 : 1;
    const frame = {
      ...view,
      simulation,
      timeMs,
      motionScale,
      animationSeconds: ((timeMs + COUNTDOWN_MS) / 1000) * motionScale,
      finishedSeconds: simulation.isFinished ? (timeMs - endMs) / 1000 : null,
      position: getHeroPosition(controller, view.isMotionReduced),
    };
    runCamera.update(frame);
    frame.firstPersonWeight = runCamera.firstPersonWeight;
    frame.cameraYaw = runCamera.yaw;
    walls.scale.y = 1 + FIRST_PERSON_WALL_GROWTH * frame.firstPersonWeight;
    parts.forEach(part => part.update(frame));
  }

  return { root, camera: runCamera.camera, update };
}
