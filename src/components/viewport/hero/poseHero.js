import { MathUtils } from 'three';
import { RESTING_ARM } from '../../../modeling/character/CharacterRig';

const WAVE_PERIOD_SECONDS = 7;
const WAVE_DURATION_SECONDS = 2.6;
const BLINK_PERIOD_SECONDS = 3.7;
const BLINK_DURATION_SECONDS = 0.14;

/** Arm and head values are radians; an arm at 0 hangs straight down. */
export const STANDING_POSE = {
  leftArmLift: RESTING_ARM.lift,
  rightArmLift: RESTING_ARM.lift,
  armReach: RESTING_ARM.reach,
  headRoll: 0,
  stretch: 1,
  eyeOpenness: 1,
};
export const WAVING_POSE = {
  ...STANDING_POSE,
  leftArmLift: 2.1,
  headRoll: 0.1,
};

function poseArm(arm, side, lift, reach) {
  arm.rotation.set(
    0,
    -side * reach,
    side * Math.max(lift, arm.userData.minLift),
  );
}

export function applyHeroPose(hero, pose) {
  poseArm(hero.leftArm, 1, pose.leftArmLift, pose.armReach);
  poseArm(hero.rightArm, -1, pose.rightArmLift, pose.armReach);
  hero.head.rotation.z = pose.headRoll;
  hero.torso.scale.y = pose.stretch;
  hero.eyes.scale.y = pose.eyeOpenness;
}

/** Returns the idle loop's pose at `seconds`: breathing, blinking and a periodic wave. */
export function getIdlePose(seconds) {
  const breath = Math.sin(seconds * 2.2);
  // The loop starts in the middle of a wave, so that the frame at 0 s is a greeting.
  const waveSeconds = (seconds + 0.6) % WAVE_PERIOD_SECONDS;
  const waveWeight =
    MathUtils.smoothstep(waveSeconds, 0, 0.4) -
    MathUtils.smoothstep(
      waveSeconds,
      WAVE_DURATION_SECONDS - 0.4,
      WAVE_DURATION_SECONDS,
    );
  const restingLift = STANDING_POSE.leftArmLift + breath * 0.05;
  const wavingLift = WAVING_POSE.leftArmLift + Math.sin(seconds * 10) * 0.22;
  const isBlinking =
    seconds % BLINK_PERIOD_SECONDS >
    BLINK_PERIOD_SECONDS - BLINK_DURATION_SECONDS;
  return {
    leftArmLift: MathUtils.lerp(restingLift, wavingLift, waveWeight),
    rightArmLift: restingLift,
    // From the World's raised camera, an arm that reaches forward looks lowered.
    armReach: 0,
    headRoll: MathUtils.lerp(
      Math.sin(seconds * 1.1) * 0.04,
      WAVING_POSE.headRoll,
      waveWeight,
    ),
    stretch: 1 + breath * 0.012,
    eyeOpenness: isBlinking ? 0.12 : 1,
  };
}
