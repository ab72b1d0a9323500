import { createEmptyScene } from '../../src/modeling/scene';
import { createRandom } from './sampleGrids';

const COLORS = ['#0277B6', '#F4A261', '#2A9D8F', '#E76F51'];
const SHAPE_TYPES = ['cube', 'sphere', 'cylinder', 'cone', 'torus'];
/** Pip positions of the die faces from one to six, on a grid from −1 to 1. */
const PIP_LAYOUTS = ['4', '08', '048', '0268', '02468', '023568'];

let nodeCount = 0;

function createNode(type, positionMm, fields) {
  nodeCount += 1;
  return {
    id: `node-${nodeCount}`,
    type,
    positionMm,
    rotationDeg: [0, 0, 0],
    isSubtractive: false,
    ...fields,
  };
}

export function createShape(type, positionMm, sizeMm, fields) {
  return createNode(type, positionMm, { sizeMm, color: COLORS[0], ...fields });
}

export function createHole(type, positionMm, sizeMm, fields) {
  return createShape(type, positionMm, sizeMm, {
    isSubtractive: true,
    ...fields,
  });
}

export function createGroup(children, fields) {
  return createNode('group', [0, 0, 0], { scale: 1, children, ...fields });
}

export function createShaperScene(nodes, exportScale = 1) {
  return { ...createEmptyScene('shaper'), exportScale, nodes };
}

export function createKeyringNodes() {
  return [
    createShape('cube', [0, 1.5, 0], [50, 3, 20]),
    createShape('cylinder', [-25, 1.5, 0], [20, 3, 20]),
    createShape('text', [2, 3.5, 0], [38, 12, 2], {
      text: 'Zoë B',
      rotationDeg: [-90, 0, 0],
      color: COLORS[1],
    }),
    createHole('cylinder', [-28, 1.5, 0], [5, 3, 5]),
  ];
}

export function createSnowmanNodes() {
  return [
    createShape('sphere', [0, 15, 0], [30, 30, 30]),
    createShape('sphere', [0, 36, 0], [22, 22, 22]),
    createShape('sphere', [0, 52, 0], [16, 16, 16]),
    createShape('cone', [0, 52, 10], [3, 8, 3], { rotationDeg: [90, 0, 0] }),
    createShape('cylinder', [0, 59, 0], [18, 1, 18]),
    createShape('cylinder', [0, 64, 0], [11, 10, 11]),
    createShape('sphere', [-3, 55, 6.5], [2, 2, 2]),
    createShape('sphere', [3, 55, 6.5], [2, 2, 2]),
  ];
}

export function createMugNodes() {
  return [
    createShape('cylinder', [0, 25, 0], [40, 50, 40]),
    createShape('torus', [21, 25, 0], [32, 7, 32], { rotationDeg: [90, 0, 0] }),
    createHole('cylinder', [0, 27, 0], [34, 46, 34]),
  ];
}

export function createDieNodes() {
  const pips = PIP_LAYOUTS.flatMap((layout, face) =>
    Array.from(layout, Number).map(cell => {
      const axis = Math.min(face, 5 - face);
      const position = [0, 10, 0];
      position[axis] += face < 3 ? 10 : -10;
      position[(axis + 1) % 3] += 5 * ((cell % 3) - 1);
      position[(axis + 2) % 3] += 5 * (Math.floor(cell / 3) - 1);
      return createHole('sphere', position, [4, 4, 4]);
    }),
  );
  return [createShape('cube', [0, 10, 0], [20, 20, 20]), ...pips];
}

/** Overlapping shapes on the editor's 1 mm and 15° steps. Every fifth is a hole. */
export function createRandomNodes(seed, count) {
  const getRandom = createRandom(seed);
  const getInteger = (min, max) =>
    min + Math.floor(getRandom() * (max - min + 1));
  const getTriple = (min, max) => [0, 1, 2].map(() => getInteger(min, max));
  return Array.from({ length: count }, (_, index) =>
    createShape(
      SHAPE_TYPES[getInteger(0, SHAPE_TYPES.length - 1)],
      getTriple(-20, 20),
      getTriple(8, 28),
      {
        rotationDeg: getTriple(0, 23).map(stepCount => stepCount * 15),
        color: COLORS[index % COLORS.length],
        isSubtractive: index % 5 === 4,
      },
    ),
  );
}

/**
 * Returns the models that break a naive exporter, by name, with their exact volume in mm³ and
 * their number of connected components.
 */
export function getHardSolidCases() {
  const size = [10, 10, 10];
  const createCube = (position, fields) =>
    createShape('cube', position, size, fields);
  const createCase = (volume, connectedComponentCount, nodes) => ({
    volume,
    connectedComponentCount,
    nodes,
  });
  const tilt = { rotationDeg: [15, 30, 45] };
  const sphereVolume = (Math.PI / 6) * 1000;
  const cylinderVolume = (Math.PI / 4) * 1000;
  return {
    'shared face': createCase(2000, 1, [
      createCube([0, 5, 0]),
      createCube([10, 5, 0]),
    ]),
    'partly shared face': createCase(2000, 1, [
      createCube([0, 5, 0]),
      createCube([10, 8, 4]),
    ]),
    'shared face at decimal coordinates': createCase(80, 1, [
      createShape('cube', [0.1, 5, 0], [0.2, 10, 10]),
      createShape('cube', [0.5 + 1e-15, 5, 0], [0.6, 10, 10]),
    ]),
    'tilted shared face': createCase(2000, 1, [
      createGroup([createCube([0, 5, 0]), createCube([10, 8, 4])], tilt),
    ]),
    'identical shapes': createCase(sphereVolume, 1, [
      createShape('sphere', [0, 5, 0], size),
      createShape('sphere', [0, 5, 0], size),
    ]),
    'edge contact': createCase(2000, 2, [
      createCube([0, 5, 0]),
      createCube([10, 15, 0]),
    ]),
    'partial edge contact': createCase(2000, 2, [
      createCube([0, 5, 0]),
      createCube([10, 15, 4]),
    ]),
    'edge contact joined at both ends': createCase(10000, 1, [
      createCube([0, 15, 0]),
      createCube([10, 15, 10]),
      createShape('cube', [5, 5, 5], [20, 10, 20]),
      createShape('cube', [5, 25, 5], [20, 10, 20]),
    ]),
    'corner contact': createCase(2000, 2, [
      createCube([0, 5, 0]),
      createCube([10, 15, 10]),
    ]),
    'cone tips that touch': createCase((2 * cylinderVolume) / 3, 2, [
      createShape('cone', [0, 5, 0], size),
      createShape('cone', [0, 15, 0], size, {
        isMirrored: [false, true, false],
      }),
    ]),
    'sphere on a face': createCase(1000 + sphereVolume, 2, [
      createCube([0, 5, 0]),
      createShape('sphere', [0, 15, 0], size),
    ]),
    'cylinders side by side': createCase(2 * cylinderVolume, 2, [
      createShape('cylinder', [0, 5, 0], size),
      createShape('cylinder', [10, 5, 0], size),
    ]),
    'hole flush with a face': createCase(1000 - 80, 1, [
      createCube([0, 5, 0]),
      createHole('cube', [0, 7.5, 0], [4, 5, 4]),
    ]),
    'tilted hole flush with two faces': createCase(1000 - 160, 1, [
      createGroup(
        [createCube([0, 5, 0]), createHole('cube', [0, 5, 0], [4, 10, 4])],
        tilt,
      ),
    ]),
    'holes that touch along an edge': createCase(1000 - 180, 1, [
      createCube([0, 5, 0]),
      createHole('cube', [-1.5, 5, -1.5], [3, 10, 3]),
      createHole('cube', [1.5, 5, 1.5], [3, 10, 3]),
    ]),
    'hole tangent to four faces': createCase(1000 - cylinderVolume, 4, [
      createCube([0, 5, 0]),
      createHole('cylinder', [0, 5, 0], size),
    ]),
    'enclosed cavity': createCase(1000 - 64, 1, [
      createCube([0, 5, 0]),
      createHole('cube', [0, 5, 0], [4, 4, 4]),
    ]),
    'flipped shapes': createCase(1000 + cylinderVolume / 3, 1, [
      createCube([0, 5, 0], { isMirrored: [true, true, true] }),
      createShape('cone', [0, 15, 0], size, {
        isMirrored: [true, false, false],
      }),
    ]),
    'nested groups': createCase(8 * (2000 - 160) - 8 * 40, 1, [
      createGroup(
        [
          createGroup(
            [createCube([0, 5, 0]), createHole('cube', [0, 5, 0], [4, 10, 4])],
            { rotationDeg: [0, 90, 0] },
          ),
          createCube([10, 5, 0]),
          createGroup([createHole('cube', [10, 5, 0], [2, 10, 2])]),
        ],
        { scale: 2, isMirrored: [true, false, false], ...tilt },
      ),
    ]),
  };
}
