import {
  BufferGeometry,
  CatmullRomCurve3,
  Color,
  Float32BufferAttribute,
  Mesh,
  Vector3,
} from 'three';
import { overlayMaterial } from '../../../components/viewport/shapes/createSoftDiscs';

export const BEACH_Y = 0.16;
export const LOWER_Y = 0.7;
export const MIDDLE_Y = 1.55;
export const UPPER_Y = 3.1;

// Outlines are [x, z] control points, anticlockwise from above and visible from their centroid.
const BEACH_OUTLINE = [
  [0, 10.2],
  [2.6, 10.5],
  [5.2, 9.2],
  [6.2, 5.8],
  [5.8, 2.4],
  [6.5, -1.2],
  [6.1, -5],
  [5, -8.6],
  [2.6, -10.6],
  [-2.6, -10.6],
  [-5.1, -8.6],
  [-6.2, -5],
  [-6.6, -1.2],
  [-5.8, 2.4],
  [-6.2, 5.6],
  [-5, 8.9],
  [-2.6, 10.7],
];
const TERRACES = [
  {
    topY: LOWER_Y,
    grass: '#8FD957',
    outline: [
      [0, 8.2],
      [3, 8.5],
      [4.9, 7],
      [5.4, 4.4],
      [4.6, 1],
      [0, -1],
      [-4.6, 1],
      [-5.4, 4.4],
      [-4.8, 7],
      [-2.8, 8.3],
    ],
  },
  {
    topY: MIDDLE_Y,
    grass: '#9BE05E',
    outline: [
      [0, 1.3],
      [3, 1.8],
      [5.2, 0.8],
      [5.8, -1.8],
      [5, -5],
      [0, -7],
      [-5.1, -5],
      [-5.9, -1.8],
      [-5.3, 1],
      [-3, 1.9],
    ],
  },
  {
    topY: UPPER_Y,
    grass: '#A6E565',
    outline: [
      [0, -4.6],
      [2.6, -4.3],
      [4.5, -5.3],
      [4.7, -7.9],
      [2.8, -9.9],
      [0, -10.1],
      [-2.9, -10],
      [-4.8, -8],
      [-4.6, -5.3],
      [-2.6, -4.3],
    ],
  },
];

/** Samples the closed spline through `outline` as points with outward normals. */
function sampleOutline(outline, sampleCount) {
  const curve = new CatmullRomCurve3(
    outline.map(([x, z]) => new Vector3(x, 0, z)),
    true,
  );
  const points = curve.getPoints(sampleCount).slice(0, sampleCount);
  return points.map(({ x, z }, index) => {
    const next = points[(index + 1) % sampleCount];
    const previous = points[(index + sampleCount - 1) % sampleCount];
    const length = next.distanceTo(previous);
    const phase = (index / sampleCount) * 2 * Math.PI;
    return {
      x,
      z,
      phase,
      normalX: (previous.z - next.z) / length,
      normalZ: (next.x - previous.x) / length,
    };
  });
}

/**
 * Sweeps `rings` along `samples`. A ring lies `offset` outside the outline at height `y`,
 * its normal is `slope` radians from vertical, and `ripple` and `scallop` add a sine wave
 * to its offset and height. Rings run from top to bottom and from inside to outside.
 */
function createSweepTemplate(
  samples,
  rings,
  { hasCap = false, waveCount = 24 } = {},
) {
  const positions = [];
  const normals = [];
  const indices = [];
  const count = samples.length;
  rings.forEach(({ offset, y, slope = 0, ripple = 0, scallop = 0 }, ring) =>
    samples.forEach(({ x, z, phase, normalX, normalZ }, index) => {
      const wave = Math.sin(phase * waveCount);
      const distance = offset + ripple * wave;
      positions.push(
        x + normalX * distance,
        y + scallop * wave,
        z + normalZ * distance,
      );
      normals.push(
        normalX * Math.sin(slope),
        Math.cos(slope),
        normalZ * Math.sin(slope),
      );
      const outer = ring * count + index;
      const outerNext = ring * count + ((index + 1) % count);
      if (ring > 0) {
        indices.push(
          outer - count,
          outer,
          outerNext,
          outer - count,
          outerNext,
          outerNext - count,
        );
      } else if (hasCap) {
        indices.push(rings.length * count, outer, outerNext);
      }
    }),
  );
  if (hasCap) {
    const getMean = axis =>
      samples.reduce((sum, sample) => sum + sample[axis], 0) / count;
    positions.push(getMean('x'), rings[0].y, getMean('z'));
    normals.push(0, 1, 0);
  }
  return { positions, normals, indices };
}

/** Adds a grass plateau with a scalloped edge over an earth cliff. */
function addTerrace(batch, { outline, topY, grass }) {
  const samples = sampleOutline(outline, Math.round(110 * batch.detail));
  const turfRings = [
    { offset: -0.14, y: topY },
    { offset: 0.08, y: topY - 0.08, slope: 1, ripple: 0.015 },
    { offset: 0.1, y: topY - 0.28, slope: 1.6, scallop: -0.07 },
  ];
  const cliffRings = [
    { offset: -0.04, y: topY - 0.12, slope: 1.9 },
    { offset: 0.12, y: 0, slope: 1.1, ripple: 0.04 },
  ];
  const waves = { waveCount: 22 };
  batch.addTemplate(
    createSweepTemplate(samples, turfRings, { ...waves, hasCap: true }),
    ['#3FAE45', grass],
    {},
  );
  batch.addTemplate(
    createSweepTemplate(samples, cliffRings, waves),
    ['#EDB474', '#C47A42'],
    {},
  );
}

/** Returns a translucent band around `samples`; each ring also has `color` and `opacity`. */
function createWaterBand(samples, rings, waveCount) {
  const { positions, indices } = createSweepTemplate(samples, rings, {
    waveCount,
  });
  const colors = rings.flatMap(({ color, opacity }) => {
    const rgba = [...new Color(color).toArray(), opacity];
    return samples.flatMap(() => rgba);
  });
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 4))
    .setIndex(indices);
  return new Mesh(geometry, overlayMaterial);
}

/** Adds a beach with its shallow water and a foam line that washes up and down it. */
export function addBeach(assembler, outline) {
  const { batch, detail } = assembler;
  const samples = sampleOutline(outline, Math.round(96 * detail));
  const sandRings = [
    { offset: -0.45, y: BEACH_Y },
    { offset: -0.15, y: BEACH_Y - 0.04, slope: 0.2 },
    { offset: 0.2, y: -0.06, slope: 0.4 },
  ];
  batch.addTemplate(
    createSweepTemplate(samples, sandRings, { hasCap: true }),
    ['#F0C47C', '#FFE6A8'],
    {},
  );

  const shallows = createWaterBand(
    samples,
    [
      { offset: 0, y: -0.04, color: '#B4F5EA', opacity: 1 },
      { offset: 0.85, y: -0.04, color: '#8DEBEA', opacity: 0.9, ripple: 0.08 },
      { offset: 0.88, y: -0.04, color: '#8DE8F2', opacity: 0.5, ripple: 0.08 },
      {
        offset: 1.45,
        y: -0.04,
        color: '#8DE4F7',
        opacity: 0.32,
        ripple: -0.08,
      },
      { offset: 1.48, y: -0.04, color: '#8DE4F7', opacity: 0, ripple: -0.08 },
    ],
    11,
  );
  shallows.renderOrder = -2;
  assembler.addObject(shallows, {});

  const foam = createWaterBand(
    samples,
    [
      { offset: -0.15, y: 0, color: '#FFFFFF', opacity: 0.95 },
      { offset: 0.3, y: 0, color: '#FFFFFF', opacity: 0.9, ripple: 0.06 },
    ],
    16,
  );
  foam.renderOrder = -1;
  assembler.addObject(foam, {
    animate(mesh, seconds) {
      const swell = Math.sin(seconds * 1.1);
      mesh.position.y = 0.03 - swell * 0.03;
      mesh.scale.set(1 + swell * 0.01, 1, 1 + swell * 0.008);
    },
  });
}

export function addTerrain(assembler) {
  addBeach(assembler, BEACH_OUTLINE);
  TERRACES.forEach(terrace => addTerrace(assembler.batch, terrace));
}
