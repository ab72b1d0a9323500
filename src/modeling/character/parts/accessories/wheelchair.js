import { STAR_OUTLINE } from '../../../shapes/outlines';
import { sceneColors } from '../../../shapes/sceneColors';
import { FOOTREST_POSITION, SEAT_Y } from '../limbs';
import { SIDES } from '../skull';

const { navy, silver, white, yellow } = sceneColors;
const WHEEL_RADIUS = 0.48;
const TYRE_RADIUS = 0.07;
const CASTER_RADIUS = 0.11;
/** The wheels lean inward at the top, as on a sports chair, which also shows them from the front. */
const CAMBER = 0.2;

/** Faces +Z. A solid spoke guard prints where spokes would not. */
export function addWheel(batch, color) {
  batch.addTorus(navy, {
    radius: WHEEL_RADIUS - TYRE_RADIUS,
    tubeRadius: TYRE_RADIUS,
  });
  batch.addCylinder(color, {
    radius: 0.39,
    height: 0.09,
    position: [0, 0, -0.045],
    rotation: [Math.PI / 2, 0, 0],
  });
  batch.addTorus(silver, {
    radius: 0.33,
    tubeRadius: 0.04,
    position: [0, 0, 0.065],
  });
  batch.addPrism(white, {
    outline: STAR_OUTLINE,
    depth: 0.3,
    scale: 0.24,
    position: [0, 0, 0.045],
  });
  batch.addSphere(yellow, { radius: 0.07, position: [0, 0, 0.06] });
}

const AXLE_Y = (WHEEL_RADIUS - TYRE_RADIUS) * Math.cos(CAMBER) + TYRE_RADIUS;
const getHalfWidth = body => 0.47 * body.torsoScale[0];

export function getWheelTransform(body, side) {
  return {
    position: [side * (getHalfWidth(body) + 0.17), AXLE_Y, -0.05],
    rotation: [-CAMBER, (side * Math.PI) / 2, 0],
  };
}

/** Stands on y = 0, and is as wide and as deep as `body` needs. `isArticulated` omits the large wheels. */
export function addWheelchair(batch, { body, colors, isArticulated }) {
  const [, , depthScale] = body.torsoScale;
  const halfWidth = getHalfWidth(body);
  const backZ = -0.36 * depthScale;
  const [, footY, footZ] = FOOTREST_POSITION;

  batch.addBox(navy, {
    size: [2 * halfWidth, 0.16, 0.5 - backZ],
    radius: 0.06,
    position: [0, SEAT_Y - 0.07, (0.5 + backZ) / 2],
  });
  batch.addBox(navy, {
    size: [2 * halfWidth + 0.04, 0.6, 0.15],
    radius: 0.07,
    position: [0, SEAT_Y + 0.18, backZ],
  });
  batch.addBox(navy, {
    size: [2 * halfWidth, 0.08, 0.42],
    position: [0, footY - 0.03, footZ],
  });
  batch.addRod(silver, {
    from: getWheelTransform(body, -1).position,
    to: getWheelTransform(body, 1).position,
    radius: 0.07,
  });
  SIDES.forEach(side => {
    const x = side * halfWidth;
    const frameCorner = [x, SEAT_Y - 0.08, 0.5];
    const casterPosition = [x + side * 0.03, CASTER_RADIUS, footZ];
    if (!isArticulated) {
      batch.addGroup(getWheelTransform(body, side), () =>
        addWheel(batch, colors.outfit),
      );
    }
    batch.addRod(yellow, {
      from: [x, AXLE_Y, -0.08],
      to: frameCorner,
      radius: 0.06,
    });
    batch.addSphere(yellow, { radius: 0.08, position: frameCorner });
    batch.addRod(yellow, {
      from: casterPosition,
      to: frameCorner,
      radius: 0.058,
    });
    batch.addSphere(navy, {
      radius: CASTER_RADIUS,
      scale: [0.75, 1, 1],
      position: casterPosition,
    });
  });
}
