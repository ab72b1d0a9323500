import { addNormals } from './addNormals';
import { MAX_NODE_COUNT } from './limits';
import { LruCache } from './LruCache';
import { createTextSurface } from './text';

/** @typedef {{ positions: Float32Array, indices: Uint32Array }} Surface */
/** @typedef {Surface & { normals: Float32Array }} ShadedMesh */

export const SEGMENT_COUNT = 32;
export const TORUS_TUBE_SEGMENT_COUNT = 24;

function createSurface(positions, indices) {
  return {
    positions: Float32Array.from(positions),
    indices: Uint32Array.from(indices),
  };
}

/** Returns cosine and sine of `index / count` turns, with exact zeros at quarter turns. */
function getCirclePoint(index, count) {
  const angle = (2 * Math.PI * index) / count;
  return [Math.cos(angle), Math.sin(angle)].map(value =>
    Math.abs(value) < 1e-12 ? 0 : value,
  );
}

function createCubeSurface() {
  const positions = [0, 1, 2, 3, 4, 5, 6, 7].flatMap(corner =>
    [1, 2, 4].map(axisBit => (corner & axisBit ? 0.5 : -0.5)),
  );
  const quads = [
    [0, 4, 6, 2],
    [1, 3, 7, 5],
    [0, 1, 5, 4],
    [2, 6, 7, 3],
    [0, 2, 3, 1],
    [4, 5, 7, 6],
  ];
  return createSurface(
    positions,
    quads.flatMap(([a, b, c, d]) => [a, b, c, a, c, d]),
  );
}

/**
 * Revolves `[radius, y]` points, listed anticlockwise, about Y. A point on the axis is one vertex.
 * A profile that does not start on the axis is a closed loop.
 */
function revolveProfile(profile) {
  const positions = [];
  const rings = profile.map(([radius, y]) => {
    const firstVertex = positions.length / 3;
    const vertexCount = radius === 0 ? 1 : SEGMENT_COUNT;
    for (let index = 0; index < vertexCount; index++) {
      const [cosine, sine] = getCirclePoint(index, SEGMENT_COUNT);
      positions.push(radius * cosine, y, radius * sine);
    }
    return index => firstVertex + (index % vertexCount);
  });
  const bandCount = profile[0][0] === 0 ? rings.length - 1 : rings.length;
  const indices = [];
  for (let band = 0; band < bandCount; band++) {
    const getLower = rings[band];
    const getUpper = rings[(band + 1) % rings.length];
    for (let index = 0; index < SEGMENT_COUNT; index++) {
      if (getLower(0) !== getLower(1)) {
        indices.push(getLower(index), getUpper(index), getLower(index + 1));
      }
      if (getUpper(0) !== getUpper(1)) {
        indices.push(getLower(index + 1), getUpper(index), getUpper(index + 1));
      }
    }
  }
  return createSurface(positions, indices);
}

function createSphereSurface() {
  return revolveProfile(
    Array.from({ length: SEGMENT_COUNT / 2 + 1 }, (_, index) => {
      const [cosine, sine] = getCirclePoint(index, SEGMENT_COUNT);
      return [0.5 * sine, -0.5 * cosine];
    }),
  );
}

function createTorusSurface() {
  return revolveProfile(
    Array.from({ length: TORUS_TUBE_SEGMENT_COUNT }, (_, index) => {
      const [cosine, sine] = getCirclePoint(index, TORUS_TUBE_SEGMENT_COUNT);
      return [0.375 + 0.125 * cosine, 0.5 * sine];
    }),
  );
}

const SURFACE_FACTORIES = {
  cube: createCubeSurface,
  sphere: createSphereSurface,
  cylinder: () =>
    revolveProfile([
      [0, -0.5],
      [0.5, -0.5],
      [0.5, 0.5],
      [0, 0.5],
    ]),
  cone: () =>
    revolveProfile([
      [0, -0.5],
      [0.5, -0.5],
      [0, 0.5],
    ]),
  torus: createTorusSurface,
  text: node => createTextSurface(node.text),
};

export const PRIMITIVE_TYPES = Object.keys(SURFACE_FACTORIES);

const surfaces = new LruCache(MAX_NODE_COUNT + PRIMITIVE_TYPES.length);
const meshesBySurface = new WeakMap();

/** Nodes with equal keys have the same unit geometry. */
export function getPrimitiveKey(node) {
  return node.type === 'text' ? `text:${node.text}` : node.type;
}

/**
 * Returns the closed surface, with shared vertices, that fills the box from −0.5 to 0.5.
 * @returns {Surface} cached; do not modify
 */
export function getPrimitiveSurface(node) {
  return surfaces.getOrCreate(getPrimitiveKey(node), () =>
    SURFACE_FACTORIES[node.type](node),
  );
}

/**
 * Returns `getPrimitiveSurface` with normals, for display.
 * @returns {ShadedMesh} cached; do not modify
 */
export function getPrimitiveMesh(node) {
  const surface = getPrimitiveSurface(node);
  if (!meshesBySurface.has(surface)) {
    meshesBySurface.set(surface, addNormals(surface));
  }
  return meshesBySurface.get(surface);
}
