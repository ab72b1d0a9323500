import { getSlot } from '../../../modeling/character/editing/characterChanges';

export const CAMERA_LIMITS = {
  sceneBounds: { min: [-45, -2, -45], max: [45, 95, 45] },
  minDistance: 60,
  maxDistance: 900,
};

const FRONT_ANGLES = { yaw: -0.22, pitch: 0.14 };
/** The head is the part of a character above this fraction of its height. */
const NECK_HEIGHT_FRACTION = 0.38;
/** Framing fits a box's nearest corners, so the full depth would leave a wide margin. */
const FRAMED_HALF_DEPTH_MM = 6;

export const VIEWS = {
  whole: { angles: FRONT_ANGLES },
  head: { angles: FRONT_ANGLES, isHeadOnly: true },
  ear: { angles: { yaw: 0.95, pitch: 0.1 }, isHeadOnly: true },
  side: { angles: { yaw: 0.6, pitch: 0.2 } },
  back: { angles: { yaw: 2.3, pitch: 0.2 } },
};

const VIEWS_BY_SLOT = {
  eyes: VIEWS.head,
  head: VIEWS.head,
  hearingAid: VIEWS.ear,
  wheelchair: VIEWS.side,
  back: VIEWS.back,
};

export const getCategoryView = kind =>
  kind === 'head' || kind === 'hair' ? VIEWS.head : VIEWS.whole;

export const getAccessoryView = accessoryId =>
  VIEWS_BY_SLOT[getSlot(accessoryId)] ?? VIEWS.whole;

export function getFramingBounds(document, { isHeadOnly } = VIEWS.whole) {
  const { min, max } = document.getBounds();
  const bottom = isHeadOnly ? max[1] * NECK_HEIGHT_FRACTION : 0;
  return {
    min: [min[0], bottom, -FRAMED_HALF_DEPTH_MM],
    max: [max[0], max[1], FRAMED_HALF_DEPTH_MM],
  };
}
