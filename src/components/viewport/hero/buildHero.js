import { Group } from 'three';
import { CharacterRig } from '../../../modeling/character/CharacterRig';
import { getCharacterParts } from '../../../modeling/character/getCharacterParts';
import {
  addWheel,
  getWheelTransform,
} from '../../../modeling/character/parts/accessories/wheelchair';
import { EYE_Y, SIDES } from '../../../modeling/character/parts/skull';
import { buildMesh } from '../shapes/ShapeBatch';
import { applyHeroPose, STANDING_POSE } from './poseHero';

const MIN_DETAIL = 0.7;
const DETAIL_STEP = 0.1;

function chooseDetail(rig, { detail = 1, maxTriangleCount }) {
  let chosenDetail = detail;
  while (
    maxTriangleCount &&
    chosenDetail > MIN_DETAIL &&
    rig.countTriangles(chosenDetail) > maxTriangleCount
  ) {
    chosenDetail -= DETAIL_STEP;
  }
  return chosenDetail;
}

function buildLeg(rig, buildJoint, side) {
  const leg = buildJoint(batch => rig.addLeg(batch, side));
  leg.name = 'leg';
  leg.position.y = rig.hipY;
  return leg;
}

/** The wheel spins about its own Z axis. */
function buildWheel(rig, buildJoint, side) {
  const wheel = buildJoint(batch => addWheel(batch, rig.colors.outfit));
  const { position, rotation } = getWheelTransform(rig.parts.body, side);
  wheel.name = 'wheel';
  wheel.position.fromArray(position);
  wheel.rotation.set(...rotation, 'YXZ');
  return wheel;
}

/**
 * Builds a hero about 3 units tall, standing on y = 0 and facing +Z, as five meshes.
 * @param {{ partIds: object, colors: { skin: string, hair: string, outfit: string } }} character
 * @param {object} [options] those of `CharacterRig`, and:
 * @param {number} [options.detail] multiplies segment counts
 * @param {number} [options.maxTriangleCount] lowers `detail` until the hero fits
 * @returns the `root` group and the joints that `applyHeroPose` moves. With `isArticulated`, either
 *   `legs` or `wheels` holds two more meshes, the right one first.
 */
export function buildHero({ partIds, colors }, options) {
  return assembleHero(getCharacterParts(partIds), colors, options);
}

/** As `buildHero`, from the parts themselves, which need not be in the catalogue. */
export function assembleHero(parts, colors, options = {}) {
  const rig = new CharacterRig(parts, colors, options);
  const detail = chooseDetail(rig, options);
  const buildJoint = addShapes => buildMesh(addShapes, { detail });

  const torso = buildJoint(batch => rig.addBody(batch));
  const head = buildJoint(batch => rig.addHead(batch));
  const eyes = buildJoint(batch =>
    batch.addGroup({ position: [0, -EYE_Y, 0] }, () => rig.addEyes(batch)),
  );
  const [rightArm, leftArm] = SIDES.map(side => {
    const arm = buildJoint(batch => rig.addArm(batch, side));
    arm.position.fromArray(rig.getShoulderPosition(side));
    arm.userData.minLift = rig.getMinArmLift(side);
    return arm;
  });

  const articulatedSides = rig.isArticulated ? SIDES : [];
  const buildLowerJoint = rig.isSeated ? buildWheel : buildLeg;
  const lowerJoints = articulatedSides.map(side =>
    buildLowerJoint(rig, buildJoint, side),
  );

  eyes.position.y = EYE_Y;
  head.position.fromArray(rig.headPosition);
  torso.add(head.add(eyes), rightArm, leftArm, ...lowerJoints);

  const hero = {
    root: new Group().add(torso),
    torso,
    head,
    eyes,
    leftArm,
    rightArm,
    legs: rig.isSeated ? [] : lowerJoints,
    wheels: rig.isSeated ? lowerJoints : [],
  };
  applyHeroPose(hero, STANDING_POSE);
  return hero;
}
