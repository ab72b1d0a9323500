import { buildHero } from '../../../src/components/viewport/hero/buildHero';
import { DEFAULT_HEROES } from '../../../src/components/viewport/hero/defaultHeroes';
import { applyHeroPose } from '../../../src/components/viewport/hero/poseHero';
import { createShadedGradient } from '../../../src/modeling/shapes/mixColors';
import { SPARKLE_OUTLINE } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { STILL_DETAIL } from '../frameObject';

const { navy, sky, white, yellow } = sceneColors;
const BLOCK_SIZE = 0.7;
export const SHADOW = { color: navy, opacity: 0.18 };

export function addBlock(batch, color, position, rotation) {
  batch.addBox(createShadedGradient(color), {
    size: [BLOCK_SIZE, BLOCK_SIZE, BLOCK_SIZE],
    radius: 0.08,
    position,
    rotation,
  });
}

/** Adds `cells`, each [colour, column, level, row], on the lattice of `addBuildPlate`. */
export function addBlocks(batch, cells) {
  cells.forEach(([color, column, level, row]) =>
    addBlock(batch, color, [
      column * BLOCK_SIZE,
      (level + 0.5) * BLOCK_SIZE,
      row * BLOCK_SIZE,
    ]),
  );
}

/** Adds a tiled plate with its top at y = 0, `extent` tiles to each side of the centre tile. */
export function addBuildPlate(batch, extent) {
  const width = (2 * extent + 1) * BLOCK_SIZE + 0.2;
  batch.addBox(['#3E9BE8', sky], {
    size: [width, 0.3, width],
    radius: 0.12,
    position: [0, -0.19, 0],
  });
  for (let column = -extent; column <= extent; column++) {
    for (let row = -extent; row <= extent; row++) {
      batch.addBox((column + row) % 2 === 0 ? white : '#DAEDFF', {
        size: [BLOCK_SIZE - 0.03, 0.12, BLOCK_SIZE - 0.03],
        position: [column * BLOCK_SIZE, -0.06, row * BLOCK_SIZE],
      });
    }
  }
}

export function addSparkles(batch, sparkles) {
  sparkles.forEach(([x, y, z, scale]) =>
    batch.addPrism(yellow, {
      outline: SPARKLE_OUTLINE,
      depth: 0.2,
      scale,
      position: [x, y, z],
    }),
  );
}

/** Stands `figure`, a result of `buildHero` or `assembleHero`, on its shadow. */
export function addFigure(assembler, figure, { position, yaw, pose }) {
  applyHeroPose(figure, pose);
  figure.root.rotation.y = yaw;
  figure.head.rotation.x = -0.14;
  assembler.addObject(figure.root, { position });
  assembler.addDecal({ position, radius: 0.8, ...SHADOW });
}

export function addHero(assembler, heroIndex, { expression, ...placement }) {
  const hero = buildHero(DEFAULT_HEROES[heroIndex], {
    detail: STILL_DETAIL,
    expression,
  });
  addFigure(assembler, hero, placement);
}
