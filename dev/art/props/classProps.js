import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { LOGIN_PICTURE_MODELS } from './loginPictureModels';
import { addPlate, addStroke } from './reliefs';

const { blue, cream, darkWood, glass, navy, orange, pink, red } = sceneColors;
const { teal, violet, white, wood, yellow } = sceneColors;

/** Each glyph is a list of strokes, 1 unit tall and centred on the origin. */
const GLYPH_STROKES = [
  [
    [
      [-0.35, -0.5],
      [0, 0.5],
    ],
    [
      [0, 0.5],
      [0.35, -0.5],
    ],
    [
      [-0.2, -0.18],
      [0.2, -0.18],
    ],
  ],
  [
    [
      [-0.3, 0.5],
      [0.3, 0.5],
    ],
    [
      [0.3, 0.5],
      [-0.1, -0.5],
    ],
  ],
  [
    [
      [-0.28, -0.5],
      [-0.28, 0.5],
    ],
    [
      [0.3, 0.5],
      [-0.25, -0.05],
    ],
    [
      [-0.1, 0.08],
      [0.32, -0.5],
    ],
  ],
];

function addPanel(batch, color, [width, height], transform) {
  const [x, y] = [width / 2, height / 2];
  addPlate(batch, color, {
    outline: [
      [-x, -y],
      [x, -y],
      [x, y],
      [-x, y],
    ],
    cornerRadius: 0.18,
    ...transform,
  });
}

/** A board that shows part of a code, and stands on y = 0. */
export function addCodeBoard(batch) {
  [-1, 1].forEach(x =>
    batch.addCylinder(darkWood, {
      radius: 0.09,
      height: 1.8,
      position: [x, 0, -0.3],
    }),
  );
  batch.addGroup({ position: [0, 2.3, 0] }, () => {
    addPanel(batch, wood, [2.9, 1.7], { position: [0, 0, -0.06] });
    addPanel(batch, ['#1E6B5C', '#2B8C77'], [2.6, 1.4]);
    GLYPH_STROKES.forEach((strokes, index) =>
      strokes.forEach(points =>
        addStroke(batch, [yellow, white, pink][index], points, 0.11, {
          position: [(index - 1) * 0.8, 0, 0.05],
          scale: 0.78,
        }),
      ),
    );
  });
}

/** A sign-in card, centred on the origin. */
export function addSignInCard(batch) {
  addPanel(batch, [blue, violet], [3, 2.1], { position: [0, 0, -0.06] });
  addPanel(batch, white, [2.76, 1.86]);
  GLYPH_STROKES.forEach((strokes, index) =>
    strokes.forEach(points =>
      addStroke(batch, navy, points, 0.12, {
        position: [(index - 1) * 0.6, 0.48, 0.03],
        scale: 0.52,
      }),
    ),
  );
  ['apple', 'cat', 'star'].forEach((pictureId, index) =>
    batch.addGroup(
      { position: [(index - 1) * 0.88, -0.42, 0.1], scale: 0.31 },
      () => LOGIN_PICTURE_MODELS[pictureId](batch),
    ),
  );
}

/** A school with a clock, which stands on y = 0. */
export function addSchool(batch) {
  batch.addBox([orange, '#FFB070'], {
    size: [3.8, 1.9, 1.3],
    position: [0, 0.95, 0],
  });
  batch.addBox(teal, {
    size: [4.1, 0.28, 1.6],
    radius: 0.1,
    position: [0, 2, 0],
  });
  batch.addBox(cream, { size: [1.4, 3.1, 1.5], position: [0, 1.55, 0.1] });
  addPlate(batch, red, {
    outline: [
      [-0.95, 3.1],
      [0.95, 3.1],
      [0, 3.9],
    ],
    depth: 1.6,
    position: [0, 0, 1],
  });
  addPanel(batch, blue, [0.7, 1.1], { position: [0, 0.6, 0.92] });
  batch.addGroup({ position: [0, 2.3, 0.88] }, () => {
    batch.addTorus(yellow, { radius: 0.42, tubeRadius: 0.07 });
    batch.addSphere(white, { radius: 0.42, scale: [1, 1, 0.1] });
    [
      [0, 0.28],
      [0.2, 0],
    ].forEach(tip =>
      addStroke(batch, navy, [[0, 0], tip], 0.04, { position: [0, 0, 0.06] }),
    );
  });
  [-1.3, 1.3].forEach(x =>
    addPanel(batch, glass, [0.6, 0.6], { position: [x, 1.25, 0.72] }),
  );
}
