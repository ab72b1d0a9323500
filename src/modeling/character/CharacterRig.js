import { ShapeList } from '../shapes/ShapeList';
import {
  addArm,
  addSeatedLegs,
  addStandingLeg,
  addStandingLegs,
  addStandingSkirt,
  HAND_POSITION,
  SEAT_Y,
  STANDARD_HIP_Y,
} from './parts/limbs';
import { SIDES } from './parts/skull';

const TORSO_SIZE = [0.86, 0.84, 0.62];
/** From the top of the torso to the centre of the skull. */
const NECK_TO_HEAD = 0.6;
const RIGHT_SIDE = -1;

/** Radians. An arm at a lift of 0 hangs straight down, and reach swings it forward. */
export const RESTING_ARM = { lift: 0.38, reach: 0.5 };
/** Clears the wheelchair's wheels, and keeps a held item away from the head. */
const RAISED_ARM_LIFT = 1;

/**
 * Lays a character's parts out on its joints, about 3 units tall, on y = 0 and facing +Z.
 * Each `add` method draws one joint about its own origin into a `ShapeList`.
 */
export class CharacterRig {
  /**
   * @param {(kind: string, partId: string) => boolean} [options.isPartVisible] a hidden part still affects the others' fit
   * @param {boolean} [options.isArticulated] leaves standing legs and large wheels out of `addBody`
   */
  constructor(
    parts,
    colors,
    {
      expression = 'happy',
      isPartVisible = () => true,
      isArticulated = false,
    } = {},
  ) {
    const { body, outfit, accessories } = parts;
    const [widthScale, heightScale] = body.torsoScale;
    this.parts = parts;
    this.colors = colors;
    this.expression = expression;
    this.isPartVisible = isPartVisible;
    this.isArticulated = isArticulated;
    this.garmentColors = {
      ...outfit.getGarmentColors(colors),
      skin: colors.skin,
    };
    this.isSeated = accessories.some(({ joint }) => joint === 'ground');
    this.hipY = this.isSeated ? SEAT_Y - 0.04 : body.hipY;
    this.headPosition = [
      0,
      this.hipY + TORSO_SIZE[1] * heightScale + NECK_TO_HEAD,
      0,
    ];
    this.shoulderX = (TORSO_SIZE[0] / 2) * widthScale;
    this.shoulderY = this.hipY + 0.6 * heightScale;
  }

  isVisible(kind) {
    return this.isPartVisible(kind, this.parts[kind].id);
  }

  getShoulderPosition(side) {
    return [side * this.shoulderX, this.shoulderY, 0.04];
  }

  getMinArmLift(side) {
    const isHolding =
      side === RIGHT_SIDE &&
      this.parts.accessories.some(({ joint }) => joint === 'hand');
    return this.isSeated || isHolding ? RAISED_ARM_LIFT : 0;
  }

  addAccessories(batch, joint) {
    const { body, hair, accessories } = this.parts;
    const wearer = {
      body,
      colors: this.colors,
      fit: hair.fit,
      isSeated: this.isSeated,
      isArticulated: this.isArticulated,
    };
    accessories
      .filter(
        accessory =>
          accessory.joint === joint &&
          this.isPartVisible('accessories', accessory.id),
      )
      .forEach(accessory => accessory.addShapes(batch, wearer));
  }

  addClothedTorso(batch) {
    const { outfit, accessories } = this.parts;
    const { top, skirt } = this.garmentColors;
    batch.addBox(top, {
      size: TORSO_SIZE,
      radius: 0.24,
      position: [0, STANDARD_HIP_Y + TORSO_SIZE[1] / 2, 0],
    });
    outfit.addDetails(batch, this.colors);
    if (skirt && !this.isSeated) {
      addStandingSkirt(batch, skirt);
    }
    if (!this.isSeated && !accessories.some(({ slot }) => slot === 'back')) {
      outfit.addBackDetails?.(batch, this.colors);
    }
  }

  addBody(batch) {
    const { body } = this.parts;
    const position = [0, this.hipY - STANDARD_HIP_Y * body.torsoScale[1], 0];
    batch.addGroup({ position, scale: body.torsoScale }, () => {
      if (this.isVisible('outfit')) {
        this.addClothedTorso(batch);
      }
      this.addAccessories(batch, 'torso');
    });
    if (this.isVisible('body') && (this.isSeated || !this.isArticulated)) {
      (this.isSeated ? addSeatedLegs : addStandingLegs)(
        batch,
        body,
        this.garmentColors,
      );
    }
    this.addAccessories(batch, 'ground');
  }

  /** About the hip. */
  addLeg(batch, side) {
    batch.addGroup({ position: [0, -this.hipY, 0] }, () =>
      addStandingLeg(batch, this.parts.body, this.garmentColors, side),
    );
  }

  addHead(batch) {
    const { head, hair, accessories } = this.parts;
    if (this.isVisible('head')) {
      head.addFace(batch, this.colors, this.expression);
    }
    if (this.isVisible('hair')) {
      hair.addShapes(batch, this.colors, {
        isCovered: accessories.some(({ coversHair }) => coversHair),
      });
    }
    this.addAccessories(batch, 'head');
  }

  /** In the head's frame. */
  addEyes(batch) {
    if (this.isVisible('head')) {
      this.parts.head.addEyes(batch);
    }
  }

  addArm(batch, side) {
    const { body, outfit } = this.parts;
    if (this.isVisible('body')) {
      batch.addGroup({ scale: body.limbScale }, () => {
        addArm(batch, this.garmentColors, side);
        outfit.addSleeveDetails?.(batch);
      });
    }
    if (side === RIGHT_SIDE) {
      const position = [0, HAND_POSITION[1] * body.limbScale[1] - 0.03, 0.05];
      batch.addGroup({ position, rotation: [0, 0, 1.45] }, () =>
        this.addAccessories(batch, 'hand'),
      );
    }
  }

  countTriangles(detail) {
    const list = new ShapeList({ detail });
    this.addFigure(list);
    return list.shapes.reduce(
      (sum, { template }) => sum + template.indices.length / 3,
      0,
    );
  }

  /** Adds every joint in the resting pose. */
  addFigure(batch) {
    this.addBody(batch);
    SIDES.forEach(side => {
      const lift = Math.max(RESTING_ARM.lift, this.getMinArmLift(side));
      batch.addGroup(
        {
          position: this.getShoulderPosition(side),
          rotation: [0, -side * RESTING_ARM.reach, side * lift],
        },
        () => this.addArm(batch, side),
      );
    });
    batch.addGroup({ position: this.headPosition }, () => {
      this.addHead(batch);
      this.addEyes(batch);
    });
  }
}
