import { STAR_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { BEACH_Y } from '../terrain';
import { addPalm } from './plants';

const { blue, darkWood, orange, red, rock, teal, white, wood, yellow } =
  sceneColors;
const PLANK_COUNT = 7;
const PLANK_PITCH = 0.38;
const PARASOL_PANEL_COUNT = 8;
const SAND_SHADOW = { color: '#9A6238', opacity: 0.22 };

function addJetty({ batch }) {
  batch.addBox('#7A4A2A', {
    size: [1.1, 0.16, 2.5],
    position: [0, 0.05, 1.14],
  });
  for (let plank = 0; plank < PLANK_COUNT; plank++) {
    batch.addBox(plank % 2 === 0 ? '#E5A968' : '#F0BC80', {
      size: [1.25, 0.06, PLANK_PITCH - 0.08],
      position: [0, 0.16, plank * PLANK_PITCH],
      rotation: [0, Math.sin(plank * 2.3) * 0.04, 0],
    });
  }
  [-0.64, 0.64].forEach(x =>
    [0.9, 2.3].forEach(z =>
      batch.addDisc([darkWood, wood], {
        radius: 0.12,
        height: 0.7,
        position: [x, -0.2, z],
      }),
    ),
  );
}

function addParasol(assembler) {
  const { batch } = assembler;
  const arc = (2 * Math.PI) / PARASOL_PANEL_COUNT;
  assembler.addDecal({ radius: 0.9, ...SAND_SHADOW });
  batch.addGroup({ position: [0.55, 0.03, 0.4], rotation: [0, 0.5, 0] }, () => {
    batch.addBox(teal, { size: [0.62, 0.07, 1.1] });
    [-0.35, 0.35].forEach(z =>
      batch.addBox(white, { size: [0.65, 0.12, 0.12], position: [0, 0, z] }),
    );
  });
  batch.addGroup({ rotation: [-0.15, 0, 0.14] }, () => {
    batch.addCylinder(white, { radius: 0.035, height: 1.4 });
    for (let panel = 0; panel < PARASOL_PANEL_COUNT; panel++) {
      batch.addLathe(panel % 2 === 0 ? red : white, {
        profile: [
          [0.8, 0.92],
          [0.68, 1.1],
          [0.38, 1.26],
          [0, 1.32],
        ],
        startAngle: panel * arc,
        arc,
      });
    }
  });
}

function addSandcastle(assembler) {
  const { batch } = assembler;
  const sand = ['#E2A855', '#FBD58A'];
  assembler.addDecal({ radius: 0.8, depthRadius: 0.55, ...SAND_SHADOW });
  batch.addBox(sand, { size: [0.8, 0.34, 0.4], position: [0, 0.15, 0] });
  [
    [-0.42, 0.44],
    [0, 0.7],
    [0.42, 0.44],
  ].forEach(([x, height]) => {
    batch.addCylinder(sand, {
      radius: 0.2,
      taper: 0.8,
      height,
      position: [x, 0, x === 0 ? -0.08 : 0.08],
    });
    batch.addCylinder(x === 0 ? blue : orange, {
      radius: 0.21,
      taper: 0,
      height: 0.28,
      position: [x, height, x === 0 ? -0.08 : 0.08],
    });
  });
}

function addStarfish({ batch }) {
  batch.addPrism('#FF7A70', {
    outline: STAR_OUTLINE,
    depth: 0.5,
    scale: 0.26,
    position: [0, 0.02, 0],
    rotation: [-Math.PI / 2, 0.5, 0],
  });
}

function addRocks({ batch }) {
  batch.addBox(rock, {
    size: [0.8, 0.8, 0.7],
    radius: 0.25,
    position: [0, 0.08, 0],
    rotation: [0.2, 0.6, 0.15],
  });
  batch.addBox(rock, {
    size: [0.45, 0.45, 0.45],
    radius: 0.15,
    position: [0.2, 0, 0.58],
    rotation: [0.1, 0.2, 0.3],
  });
}

function addBeachBall({ batch }) {
  const profile = [
    [0, -0.22],
    [0.16, -0.16],
    [0.22, 0],
    [0.16, 0.16],
    [0, 0.22],
  ];
  [blue, white, yellow, white, red, white].forEach((color, panel) =>
    batch.addLathe(color, {
      profile,
      startAngle: (panel * Math.PI) / 3,
      arc: Math.PI / 3,
      position: [0, 0.2, 0],
      rotation: [0.6, 0.5, 0],
    }),
  );
}

/** [addProp, x, z, yaw, scale] */
const PROPS = [
  [addJetty, 0, 9.5, 0, 1],
  [addParasol, -2.9, 9.35, 0, 1],
  [addBeachBall, -1.3, 9.4, 0, 1],
  [addSandcastle, 2.1, 9.55, -0.2, 1],
  [addStarfish, 3.5, 9.5, 0, 1],
  [addStarfish, -4.4, 8.7, 1, 0.8],
  [addPalm, 4.75, 8.4, -0.3, 0.9],
  [addRocks, -6, 2.2, 0, 1],
  [addRocks, 6, 1.7, 1, 0.85],
  [addRocks, -5.9, -5.6, 0, 1.2],
];

export function addShore(assembler) {
  PROPS.forEach(([addProp, x, z, yaw, scale]) =>
    assembler.batch.addGroup(
      { position: [x, BEACH_Y, z], rotation: [0, yaw, 0], scale },
      () => addProp(assembler),
    ),
  );
}
