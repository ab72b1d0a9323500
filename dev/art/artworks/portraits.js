import { Box3, Vector3 } from 'three';
import { applyHeroPose } from '../../../src/components/viewport/hero/poseHero';
import { addFillLight } from '../addFillLight';
import { frameObject } from '../frameObject';
import { buildPerson, HOLDING_POSE, PEOPLE } from '../people';

const FRAME_SIZE = 2.95;
const FRAME_LEFT = -1.33;
const MIN_FRAME_TOP = 3.35;

/** Frames everyone at one scale, higher for a hat, so that faces and props survive a circular crop. */
function getFramePoints(root) {
  const top = Math.max(
    MIN_FRAME_TOP,
    new Box3().setFromObject(root, true).max.y + 0.15,
  );
  return [
    new Vector3(FRAME_LEFT, top - FRAME_SIZE, 0),
    new Vector3(FRAME_LEFT + FRAME_SIZE, top, 0),
  ];
}

export const PORTRAIT_ARTWORKS = Object.keys(PEOPLE).map(portraitId => ({
  name: portraitId,
  directory: 'server/shapeshore/challenges/portraits',
  width: 384,
  height: 384,
  build(size) {
    const person = buildPerson(portraitId);
    applyHeroPose(person, HOLDING_POSE);
    addFillLight(person.root, 0.35);
    return frameObject(person.root, size, {
      direction: [-0.12, 0.08, 1],
      fill: 1,
      points: getFramePoints(person.root),
    });
  },
}));
