import { projectPoint } from '../../../modeling/camera/orbitCamera';
import {
  getDragLift,
  getRamp,
  interpolatePoint,
  PICTURE_SIZE,
  POSE,
} from '../guide/guideAnimation';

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

function projectCellBase([x, y, z]) {
  return projectPoint(POSE, PICTURE_SIZE, [x + 0.5, y, z + 0.5]);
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
