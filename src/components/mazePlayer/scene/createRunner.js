import { Group, MeshLambertMaterial } from 'three';
import { buildHero } from '../../viewport/hero/buildHero';
import {
  applyHeroPose,
  getIdlePose,
  STANDING_POSE,
} from '../../viewport/hero/poseHero';
import { createSoftDiscs } from '../../viewport/shapes/createSoftDiscs';
import { dampAngle, dampValue, getHeadingYaw } from './motion';

const HERO_SCALE = 0.46;
const STRIDE_RADIANS_PER_SECOND = 17;
/** The hero leans away from the top-down camera, which would otherwise see mostly hair. */
const TOP_DOWN_TILT = -0.5;
const CHEERING_POSE = { ...STANDING_POSE, leftArmLift: 2.3, rightArmLift: 2.3 };

function makeTranslucent(root) {
  const material = new MeshLambertMaterial({
    vertexColors: true,
    transparent: true,
    opacity: 0.6,
    emissive: '#1F5FB8',
  });
  root.traverse(object => {
    if (object.isMesh) {
      object.material = material;
    }
  });
}

/** Swings the limbs by `weight` (0 to 1) of a full stride, or turns the wheels and pushes them. */
function applyStride(hero, phase, weight) {
  const swing = Math.sin(phase) * weight;
  const isSeated = hero.wheels.length > 0;
  hero.rightArm.rotation.x = swing * (isSeated ? 0.5 : 1);
  hero.leftArm.rotation.x = swing * (isSeated ? 0.5 : -1);
  hero.legs.forEach((leg, index) => {
    leg.rotation.x = swing * (index === 0 ? -0.95 : 0.95);
  });
  hero.wheels.forEach((wheel, index) => {
    wheel.rotation.z = index === 0 ? -phase : phase;
  });
  hero.root.position.y = isSeated ? 0 : Math.abs(swing) * 0.08;
}

/** A hero with a walk cycle. `update(frame, state)` takes its `position`, `heading` and flags. */
export function createRunner(character, { isTranslucent = false } = {}) {
  const hero = buildHero(character, {
    isArticulated: true,
    detail: isTranslucent ? 0.7 : 0.9,
    maxTriangleCount: 10000,
  });
  const tiltGroup = new Group().add(hero.root);
  const root = new Group().add(tiltGroup);
  hero.root.scale.setScalar(HERO_SCALE);
  if (isTranslucent) {
    makeTranslucent(hero.root);
  } else {
    root.add(createSoftDiscs([{ position: [0, 0.06, 0], radius: 0.38 }]));
  }
  let stridePhase = 0;
  let strideWeight = 0;

  function choosePose({ timeMs, animationSeconds }, isFinished) {
    if (isFinished) {
      return CHEERING_POSE;
    }
    const idlePose = getIdlePose(animationSeconds);
    return timeMs < 0
      ? idlePose
      : { ...STANDING_POSE, eyeOpenness: idlePose.eyeOpenness };
  }

  function update(frame, { position, heading, isMoving, isFinished }) {
    const { firstPersonWeight, motionScale } = frame;
    const isFacingCamera = isFinished || frame.timeMs < 0;
    const yaw = isFacingCamera ? 0 : getHeadingYaw(heading);
    strideWeight = dampValue(strideWeight, Number(isMoving), 18, frame);
    stridePhase +=
      frame.deltaSeconds * STRIDE_RADIANS_PER_SECOND * strideWeight;
    root.position.set(position.x, 0, position.y);
    tiltGroup.rotation.x = TOP_DOWN_TILT * (1 - firstPersonWeight);
    tiltGroup.position.set(0, 0.06, 0.12 * (1 - firstPersonWeight));
    tiltGroup.scale.setScalar(1 - firstPersonWeight * 0.45);
    hero.root.rotation.y = dampAngle(hero.root.rotation.y, yaw, 20, frame);
    applyHeroPose(hero, choosePose(frame, isFinished));
    applyStride(hero, stridePhase * motionScale, strideWeight);
    if (isFinished) {
      hero.root.position.y =
        Math.abs(Math.sin(frame.animationSeconds * 7)) * 0.3;
    }
  }

  return { root, update };
}
