import { LEVEL_REWARDS } from '../../config/levelRewards';

/** The stop after the last reward. It stands for every higher level. */
export const FINALE_LEVEL = LEVEL_REWARDS.length + 1;

const MAX_PATH_WIDTH = 560;
const TOP_PADDING = 116;
const BOTTOM_PADDING = 210;
/** Horizontal insets from the path's edge, repeated so that the bends differ. */
const STOP_INSETS = [0, 0, 14, 6, 0, 18];
/** The part of a bridge, as curve parameters, that the two islets leave uncovered. */
const BRIDGE_RANGE = [0.38, 0.68];
const BRIDGE_SAMPLE_COUNT = 40;

/** Returns the sizes of the path in a view `width` points wide, and each level's centre in `stops`. */
export function createPathLayout(width) {
  const pathWidth = Math.min(width, MAX_PATH_WIDTH);
  const isletWidth = Math.min(190, Math.round(pathWidth * 0.38));
  const rowHeight = Math.round(isletWidth * 1.36);
  const margin = (width - pathWidth) / 2;

  const stops = Array.from({ length: FINALE_LEVEL }, (_, index) => {
    const isLeft = index % 2 === 0;
    const inset =
      margin + isletWidth / 2 + 8 + STOP_INSETS[index % STOP_INSETS.length];
    return {
      level: index + 1,
      isLeft,
      x: isLeft ? inset : width - inset,
      y: TOP_PADDING + index * rowHeight,
    };
  });
  const height = stops[stops.length - 1].y + BOTTOM_PADDING;
  return { width, height, isletWidth, rowHeight, stops };
}

/** A cubic Bézier from 0 to 1 with the given inner control values. */
function evaluateBezier(firstControl, secondControl, t) {
  return (
    3 * t * (1 - t) * ((1 - t) * firstControl + t * secondControl) + t ** 3
  );
}

/** A point of the S-curve between two stops, for `t` in [0, 1]. */
function getBridgePoint(start, end, t) {
  return {
    x: start.x + (end.x - start.x) * evaluateBezier(0, 1, t),
    y: start.y + (end.y - start.y) * evaluateBezier(0.85, -0.05, t),
  };
}

function getBridgeParameter(progress) {
  const [first, last] = BRIDGE_RANGE;
  return first + (last - first) * progress;
}

/** SVG path data for a bridge that is built up to `progress`, in [0, 1], with y measured from `start`. */
export function createBridgePath(start, end, progress) {
  const lastT = progress < 1 ? getBridgeParameter(progress) + 0.04 : 1;
  const points = Array.from({ length: BRIDGE_SAMPLE_COUNT + 1 }, (_, index) =>
    getBridgePoint(start, end, (lastT * index) / BRIDGE_SAMPLE_COUNT),
  );
  return `M${points
    .map(({ x, y }) => `${x.toFixed(1)} ${(y - start.y).toFixed(1)}`)
    .join('L')}`;
}

/** How much of the bridge that leaves `level` the user has built, in [0, 1]. */
export function getBridgeProgress(user, level) {
  if (level === user.level) {
    return user.xpIntoLevel / user.xpForNextLevel;
  }
  return level < user.level ? 1 : 0;
}

/** Where the hero stands: at the end of the bridge being built, or on the last islet. */
export function getHeroPoint({ stops }, user) {
  if (user.level >= FINALE_LEVEL) {
    const { x, y } = stops[FINALE_LEVEL - 1];
    return { x, y };
  }
  return getBridgePoint(
    stops[user.level - 1],
    stops[user.level],
    getBridgeParameter(getBridgeProgress(user, user.level)),
  );
}
