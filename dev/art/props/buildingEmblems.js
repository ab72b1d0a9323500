/** The emblems of the badges for building; see badgeEmblems.js. */
import { SPARKLE_OUTLINE } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addRainbowArch } from '../../../src/screens/WorldScreen/scene/decorations/rainbow';
import { addCloud } from '../../../src/screens/WorldScreen/scene/scenery/sky';
import { addHammer } from './objects';
import { addBlock, addBlocks } from './stage';

const { blue, navy, orange, pink, red, teal, white, yellow } = sceneColors;
const THREE_QUARTER_VIEW = [0.45, 0, 0];

function addInThreeQuarterView(batch, transform, addShapes) {
  batch.addGroup({ ...transform, rotation: THREE_QUARTER_VIEW }, () =>
    batch.addGroup({ rotation: [0, -0.7, 0] }, addShapes),
  );
}

function addGlint(batch, position, scale) {
  batch.addPrism(white, {
    outline: SPARKLE_OUTLINE,
    depth: 0.2,
    position,
    scale,
  });
}

function addSingleBlock(batch) {
  addInThreeQuarterView(batch, { scale: 1.6, position: [0, 0, 0.5] }, () =>
    addBlock(batch, red),
  );
  addGlint(batch, [0.55, 0.56, 1.1], 0.34);
}

function addTiltedHammer(batch) {
  batch.addGroup(
    { rotation: [0, -0.25, -0.6], position: [-0.05, -0.03, 0.2] },
    () => addHammer(batch),
  );
}

function addCastle(batch) {
  const stone = ['#CFD0F0', white];
  batch.addBox(stone, { size: [1.3, 0.75, 0.3], position: [0, -0.42, 0.2] });
  [
    [-0.6, 0.95, pink],
    [0, 1.25, red],
    [0.6, 0.95, pink],
  ].forEach(([x, height, roofColor]) => {
    const z = x === 0 ? 0.1 : 0.3;
    batch.addCylinder(stone, { radius: 0.27, height, position: [x, -0.8, z] });
    batch.addCylinder(roofColor, {
      radius: 0.36,
      taper: 0,
      height: 0.58,
      position: [x, height - 0.8, z],
    });
    batch.addBox(navy, {
      size: [0.14, 0.24, 0.14],
      radius: 0.07,
      position: [x, height - 1.04, z + 0.23],
    });
  });
  batch.addBox(orange, {
    size: [0.36, 0.52, 0.36],
    radius: 0.16,
    position: [0, -0.55, 0.3],
  });
}

function addBlockPyramid(batch) {
  const cells = [];
  [
    [blue, 3],
    [teal, 2],
    [yellow, 1],
  ].forEach(([color, width], level) => {
    for (let index = 0; index < width * width; index++) {
      const offset = (width - 1) / 2;
      cells.push([
        color,
        (index % width) - offset,
        level,
        Math.floor(index / width) - offset,
      ]);
    }
  });
  addInThreeQuarterView(batch, { scale: 0.6, position: [0, -0.32, 0.7] }, () =>
    addBlocks(batch, cells),
  );
}

function addRainbowWithClouds(batch) {
  batch.addGroup({ position: [0, -0.3, 0.1] }, () =>
    addRainbowArch(batch, { radius: 1, bandWidth: 0.125 }),
  );
  [-0.6, 0.6].forEach(x =>
    batch.addGroup({ position: [x, -0.55, 0.3], scale: 0.33 }, () =>
      addCloud(batch),
    ),
  );
}

function addSkyscraper(batch) {
  batch.addGroup({ position: [0, -0.9, 0.35], rotation: [0, -0.35, 0] }, () => {
    [
      [0.9, 0, 3],
      [0.64, 0.78, 2],
      [0.38, 1.32, 1],
    ].forEach(([width, y, count]) => {
      const height = count * 0.24 + 0.08;
      batch.addBox(white, {
        size: [width, height, width * 0.7],
        position: [0, y + height / 2, 0],
      });
      for (let index = 0; index < count * count; index++) {
        batch.addBox(blue, {
          size: [0.16, 0.16, 0.06],
          position: [
            ((index % count) - (count - 1) / 2) * 0.25,
            y + 0.16 + Math.floor(index / count) * 0.23,
            width * 0.35,
          ],
        });
      }
    });
    batch.addCylinder(red, {
      radius: 0.1,
      taper: 0,
      height: 0.45,
      position: [0, 1.62, 0],
    });
  });
  batch.addGroup({ position: [0.62, 0.25, 0.1], scale: 0.2 }, () =>
    addCloud(batch),
  );
}

export const BUILDING_EMBLEMS = {
  first_design: addSingleBlock,
  busy_builder: addTiltedHammer,
  master_maker: batch =>
    batch.addGroup({ scale: 0.88, position: [0, 0.08, 0] }, () =>
      addCastle(batch),
    ),
  big_build: addBlockPyramid,
  rainbow: addRainbowWithClouds,
  skyscraper: addSkyscraper,
};
