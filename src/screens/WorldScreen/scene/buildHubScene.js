import { Group } from 'three';
import { buildHero } from '../../../components/viewport/hero/buildHero';
import {
  applyHeroPose,
  getIdlePose,
} from '../../../components/viewport/hero/poseHero';
import { ZONES } from '../zones';
import { STAGE_HEIGHT } from './landmarks/heroStage';
import { SceneAssembler } from './SceneAssembler';
import { addGardens } from './scenery/gardens';
import { addBoat, addOpenSea } from './scenery/sea';
import { addShore } from './scenery/shore';
import { addSky } from './scenery/sky';
import { addTerrain } from './terrain';

/** A face needs finer shapes than scenery does. */
const HERO_DETAIL = 1.5;
/** What the World's budget leaves at level 20. A hero with many parts is built at a lower detail. */
const MAX_HERO_TRIANGLE_COUNT = 13500;
const HERO_SCALE = 1.02;

/** Leans the hero back, so that the raised camera sees a face rather than a crown. */
const HERO_PITCH = -0.16;

/** Builds the island; `hasSurroundings` adds the sky and the open sea. */
export function buildIsland({ detail = 1, hasSurroundings = true } = {}) {
  const assembler = new SceneAssembler({ detail });
  addTerrain(assembler);
  addGardens(assembler);
  addShore(assembler);
  addBoat(assembler);
  Object.values(ZONES).forEach(({ addLandmark, position, yaw }) =>
    assembler.batch.addGroup({ position, rotation: [0, yaw, 0] }, () =>
      addLandmark(assembler),
    ),
  );
  if (hasSurroundings) {
    addOpenSea(assembler);
    addSky(assembler);
  }
  return assembler.createScene();
}

/** Returns `{ root, update(seconds) }` for the scenes of `layers`, with `character` on the stage. */
export function buildHubScene(
  layers,
  character,
  heroOptions = {
    detail: HERO_DETAIL,
    maxTriangleCount: MAX_HERO_TRIANGLE_COUNT,
  },
) {
  const hero = buildHero(character, heroOptions);
  hero.root.position.fromArray(ZONES.hero.position).y += STAGE_HEIGHT;
  hero.root.rotation.set(HERO_PITCH, ZONES.hero.yaw, 0);
  hero.root.scale.setScalar(HERO_SCALE);
  hero.head.rotation.x = HERO_PITCH;

  const update = seconds => {
    layers.forEach(layer => layer.update(seconds));
    applyHeroPose(hero, getIdlePose(seconds));
  };
  update(0);
  return {
    root: new Group().add(...layers.map(layer => layer.root), hero.root),
    update,
  };
}
