import { ACCESSORIES } from '../../../src/modeling/character/parts/accessories';
import { HAIRSTYLES } from '../../../src/modeling/character/parts/hair';

/** Returns the scene options of a picture of one accessory, without its wearer. */
export function defineAccessoryDisplay(accessoryId) {
  const { joint, addShapes } = ACCESSORIES[accessoryId];
  const isHat = joint === 'head';
  return {
    // The lights are in front, so an accessory that is worn on the back is turned round.
    addContents: ({ batch }) =>
      batch.addGroup(
        { rotation: isHat ? [0.2, 0, 0.1] : [0, Math.PI, 0] },
        () => addShapes(batch, { fit: HAIRSTYLES.swept.fit, isSeated: false }),
      ),
    direction: [-0.15, 0.2, 1],
  };
}
