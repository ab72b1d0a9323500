import { Group } from 'three';
import { buildMesh } from '../shapes/ShapeBatch';
import { ACCESSORIES } from './parts/accessories';
import { BODIES } from './parts/bodies';
import { HAIRSTYLES } from './parts/hairstyles';
import { EYE_Y, HEADS, SIDES } from './parts/heads';
import { OUTFITS } from './parts/outfits';
import { applyHeroPose, STANDING_POSE } from './poseHero';

function getPart(parts, kind, partId) {
  if (!parts[partId]) {
    throw new RangeError(
      `partIds.${kind} must be one of [${Object.keys(parts)}], got ${partId}`,
    );
  }
  return parts[partId];
}

/**
 * Builds a hero about 3 units tall, standing on y = 0 and facing +Z, as five meshes.
 * @param {{ partIds: object, colors: { skin: string, hair: string, outfit: string } }} character
 * @param {{ detail?: number, expression?: 'happy' | 'surprised' }} [options]
 * @returns the `root` group and the joints that `applyHeroPose` moves
 */
export function buildHero({ partIds, colors }, options) {
  const parts = {
    body: getPart(BODIES, 'body', partIds.body),
    face: getPart(HEADS, 'head', partIds.head),
    addHair: getPart(HAIRSTYLES, 'hair', partIds.hair),
    outfit: getPart(OUTFITS, 'outfit', partIds.outfit),
    accessories: partIds.accessories.map(partId =>
      getPart(ACCESSORIES, 'accessories', partId),
    ),
  };
  return assembleHero(parts, colors, options);
}

/** As `buildHero`, from the parts themselves, which need not be in the part tables. */
export function assembleHero(
  { body, face, addHair, outfit, accessories },
  colors,
  { detail = 1, expression = 'happy' } = {},
) {
  const bodyColors = { ...outfit.getGarmentColors(colors), skin: colors.skin };

  const buildJoint = (joint, addShapes) =>
    buildMesh(
      batch => {
        addShapes(batch);
        accessories
          .filter(accessory => accessory.joint === joint)
          .forEach(accessory => accessory.addShapes(batch));
      },
      { detail },
    );

  const torso = buildJoint('torso', batch => {
    body.addTorso(batch, bodyColors);
    outfit.addDetails(batch, colors);
  });
  const head = buildJoint('head', batch => {
    face.addFace(batch, colors, expression);
    addHair(batch, colors);
  });
  const eyes = buildJoint('eyes', batch =>
    batch.addGroup({ position: [0, -EYE_Y, 0] }, () => face.addEyes(batch)),
  );
  const [rightArm, leftArm] = SIDES.map(side => {
    const arm = buildJoint('arm', batch =>
      body.addArm(batch, bodyColors, side),
    );
    arm.position.fromArray(body.shoulderPosition).x *= side;
    return arm;
  });

  eyes.position.y = EYE_Y;
  head.position.fromArray(body.headPosition);
  torso.add(head.add(eyes), rightArm, leftArm);

  const hero = {
    root: new Group().add(torso),
    torso,
    head,
    eyes,
    leftArm,
    rightArm,
  };
  applyHeroPose(hero, STANDING_POSE);
  return hero;
}
