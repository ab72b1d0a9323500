import {
  clampNumber,
  projectPoint,
  THREE_QUARTER_ANGLES,
} from '../../../modeling/camera/orbitCamera';

/**
 * Each function maps a loop's progress, 0 to 1, to one frame of a guide picture:
 * `{ pose, voxels: { cell, colorIndex, scale }[], hand: { x, y, lift } }`.
 */

export const PICTURE_SIZE = { width: 300, height: 250 };
export const PLATE_SIDE = 5;

const POSE = {
  ...THREE_QUARTER_ANGLES,
  target: [2.5, 0.5, 2.5],
  distance: 15.5,
  screenOffsetY: 0,
};

const TAPPED_VOXELS = [
  { cell: [1, 0, 2], colorIndex: 5 },
  { cell: [3, 0, 2], colorIndex: 7 },
  { cell: [3, 1, 2], colorIndex: 12 },
];
const DRAWN_VOXELS = [0, 1, 2, 3, 4].map(x => ({
  cell: [x, 0, 2],
  colorIndex: 6,
}));
const STAIR_VOXELS = [
  { cell: [1, 0, 2], colorIndex: 5 },
  { cell: [2, 0, 2], colorIndex: 5 },
  { cell: [3, 0, 2], colorIndex: 5 },
  { cell: [2, 1, 2], colorIndex: 7 },
  { cell: [3, 1, 2], colorIndex: 7 },
  { cell: [3, 0, 3], colorIndex: 12 },
];

/** Rises smoothly from 0 at `start` to 1 at `end`. */
function getRamp(value, start, end) {
  const fraction = clampNumber((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

function projectCellBase([x, y, z]) {
  return projectPoint(POSE, PICTURE_SIZE, [x + 0.5, y, z + 0.5]);
}

function interpolatePoint(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

function getDragLift(progress) {
  return 1 - getRamp(progress, 0.04, 0.12) + getRamp(progress, 0.82, 0.9);
}

export function getTapFrame(progress) {
  const time = progress * (TAPPED_VOXELS.length + 0.5);
  const index = Math.min(Math.floor(time), TAPPED_VOXELS.length - 1);
  const tapTime = time - index;
  const from = projectCellBase(TAPPED_VOXELS[Math.max(index - 1, 0)].cell);
  const to = projectCellBase(TAPPED_VOXELS[index].cell);
  return {
    pose: POSE,
    voxels: TAPPED_VOXELS.map((voxel, order) => ({
      ...voxel,
      scale: getRamp(time - order, 0.55, 0.7),
    })),
    hand: {
      ...interpolatePoint(from, to, getRamp(tapTime, 0, 0.35)),
      lift: 1 - getRamp(tapTime, 0.35, 0.5) + getRamp(tapTime, 0.7, 0.9),
    },
  };
}

export function getDragFrame(progress) {
  const lastIndex = DRAWN_VOXELS.length - 1;
  const fraction = getRamp(progress, 0.15, 0.8);
  const drawnCount = fraction * lastIndex + getRamp(progress, 0.08, 0.15);
  const from = projectCellBase(DRAWN_VOXELS[0].cell);
  const to = projectCellBase(DRAWN_VOXELS[lastIndex].cell);
  return {
    pose: POSE,
    voxels: DRAWN_VOXELS.map((voxel, order) => ({
      ...voxel,
      scale: getRamp(drawnCount - order, 0.4, 0.9),
    })),
    hand: {
      ...interpolatePoint(from, to, fraction),
      lift: getDragLift(progress),
    },
  };
}

export function getOrbitFrame(progress) {
  const fraction = getRamp(progress, 0.12, 0.8);
  return {
    pose: {
      ...POSE,
      yaw: POSE.yaw - fraction * 2.2,
      distance: 19,
      screenOffsetY: 30,
    },
    voxels: STAIR_VOXELS.map(voxel => ({ ...voxel, scale: 1 })),
    hand: { x: 45 + fraction * 185, y: 34, lift: getDragLift(progress) },
  };
}
