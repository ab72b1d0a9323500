import { Mesh, MeshBasicMaterial, PlaneGeometry } from 'three';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addPlate } from './reliefs';
import { addBlocks, addBuildPlate, addSparkles } from './stage';

const { blue, orange, pink, sky, teal, violet, yellow } = sceneColors;
const ARROW_OUTLINE = [
  [0, 1],
  [0.7, 0.2],
  [0.25, 0.2],
  [0.25, -0.8],
  [-0.25, -0.8],
  [-0.25, 0.2],
  [-0.7, 0.2],
];

/** Returns the cells of `addBlocks` for a picture whose last row stands on the plate. */
function listPictureCells(rows, colorsBySymbol) {
  return rows.flatMap((row, rowIndex) =>
    [...row].flatMap((symbol, column) =>
      symbol === ' '
        ? []
        : [
            [
              colorsBySymbol[symbol],
              column - (row.length - 1) / 2,
              rows.length - 1 - rowIndex,
              0,
            ],
          ],
    ),
  );
}

function addMirrorDemonstration(assembler) {
  const { batch } = assembler;
  addBuildPlate(batch, 2);
  addBlocks(
    batch,
    listPictureCells(['p   p', 'pv vp', ' y y ', 'tt tt'], {
      p: pink,
      t: teal,
      v: violet,
      y: yellow,
    }).map(([color, column, ...rest]) => [
      color,
      column - Math.sign(column) * 0.25,
      ...rest,
    ]),
  );
  batch.addGroup({ position: [0, 1.7, 0] }, () => {
    [-1.7, 1.7].forEach(y =>
      batch.addBox(blue, { size: [0.12, 0.12, 2.5], position: [0, y, 0] }),
    );
    [-1.2, 1.2].forEach(z =>
      batch.addBox(blue, { size: [0.12, 3.5, 0.12], position: [0, 0, z] }),
    );
  });
  const pane = new Mesh(
    new PlaneGeometry(2.4, 3.4).rotateY(Math.PI / 2),
    new MeshBasicMaterial({ color: sky, transparent: true, opacity: 0.45 }),
  );
  assembler.addObject(pane, { position: [0, 1.7, 0] });
}

function addSubtractDemonstration({ batch }) {
  addBuildPlate(batch, 2);
  addBlocks(
    batch,
    listPictureCells(['vvvv', 'v  v', 'v  v', 'vvvv'], { v: violet }),
  );
  batch.addGroup(
    { position: [1.3, 0, 1.35], rotation: [0, 0.2, 0], scale: 0.8 },
    () => addBlocks(batch, listPictureCells(['yy', 'yy'], { y: yellow })),
  );
  addSparkles(batch, [
    [1.85, 2.6, 0.4, 0.32],
    [-1.8, 2.9, 0, 0.2],
  ]);
}

function addBoxFillDemonstration({ batch }) {
  addBuildPlate(batch, 2);
  addBlocks(
    batch,
    Array.from({ length: 27 }, (_, index) => {
      const level = Math.floor(index / 9);
      return [
        [orange, '#FFAB38', yellow][level],
        (index % 3) - 1,
        level,
        (Math.floor(index / 3) % 3) - 1,
      ];
    }),
  );
  addPlate(batch, [blue, sky], {
    outline: ARROW_OUTLINE,
    depth: 0.2,
    scale: 0.8,
    position: [0, 2.95, 0],
    rotation: [0, 0.55, 0],
  });
}

/** `direction` is the camera's. */
export const TOOL_DEMONSTRATIONS = {
  mirror: { addContents: addMirrorDemonstration, direction: [0.3, 0.42, 1] },
  subtract: {
    addContents: addSubtractDemonstration,
    direction: [0.35, 0.4, 1],
  },
  boxFill: { addContents: addBoxFillDemonstration, direction: [0.6, 0.5, 1] },
};
