import { projectPoint } from '../../../modeling/camera/orbitCamera';
import { PALETTE_COLOR_NAMES } from '../../../modeling/voxel/palette';
import {
  getDragLift,
  getRamp,
  PICTURE_SIZE,
  POSE,
} from '../guide/guideAnimation';

const MM_PER_CELL = 10;
const COLOR_INDEX = PALETTE_COLOR_NAMES.indexOf('red') + 1;
const FIELD_POINT = { x: 150, y: 212 };

function createBoxFrame(cell, size, pose = POSE) {
  return { pose, voxels: [{ cell, size, colorIndex: COLOR_INDEX, scale: 1 }] };
}

function projectScenePoint(point) {
  return projectPoint(POSE, PICTURE_SIZE, point);
}

export function getMoveFrame(progress) {
  const x = 0.2 + 3 * getRamp(progress, 0.15, 0.8);
  return {
    ...createBoxFrame([x, 0, 1.7], [1.6, 1.6, 1.6]),
    hand: {
      ...projectScenePoint([x + 0.8, 1.6, 2.5]),
      lift: getDragLift(progress),
    },
  };
}

export function getResizeFrame(progress) {
  const width = 1.5 + 2 * getRamp(progress, 0.15, 0.7);
  const point = projectScenePoint([0.5 + width + 0.7, 0.5, 2.5]);
  return {
    ...createBoxFrame([0.5, 0, 1.5], [width, 1, 2]),
    handle: point,
    label: {
      x: point.x,
      y: point.y - 42,
      lengthMm: Math.round(width * MM_PER_CELL),
    },
    hand: { x: point.x + 6, y: point.y + 8, lift: getDragLift(progress) },
  };
}

export function getTypingFrame(progress) {
  const width = 2 + 2 * getRamp(progress, 0.55, 0.7);
  return {
    ...createBoxFrame([2.5 - width / 2, 0, 1.5], [width, 1, 2], {
      ...POSE,
      distance: 19,
      screenOffsetY: -35,
    }),
    label: { ...FIELD_POINT, lengthMm: progress < 0.5 ? 20 : 40 },
    hand: {
      x: FIELD_POINT.x + 42,
      y: FIELD_POINT.y - 6,
      lift: 1 - getRamp(progress, 0.15, 0.3) + getRamp(progress, 0.4, 0.5),
    },
  };
}
