import { Vector3 } from 'three';
import { applyHeroPose } from '../../../src/components/viewport/hero/poseHero';
import { frameObject } from '../frameObject';
import { buildPerson, HOLDING_POSE, PEOPLE } from '../people';

// One frame for everyone, with room for a hat. Faces and props survive a circular crop.
const FRAME_POINTS = [new Vector3(-1.35, 0.7, 0), new Vector3(1.55, 3.65, 0)];

export const PORTRAIT_ARTWORKS = Object.keys(PEOPLE).map(portraitId => ({
  name: portraitId,
  directory: 'server/shapeshore/challenges/portraits',
  width: 384,
  height: 384,
  build(size) {
    const person = buildPerson(portraitId);
    applyHeroPose(person, HOLDING_POSE);
    return frameObject(person.root, size, {
      direction: [-0.12, 0.08, 1],
      fill: 1,
      points: FRAME_POINTS,
    });
  },
}));
